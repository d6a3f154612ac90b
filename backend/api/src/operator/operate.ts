import { existsSync } from "node:fs"
import path from "node:path"
import { DataDirInUseError } from "../db/data-dir"
import { connectDatabase } from "../db/open"
import type { Settings } from "../env"
import { sendTask } from "./socket"
import { runTask, type Task } from "./tasks"

/** Does the task here, or has the server do it when that holds the embedded database. */
export async function operate(settings: Settings, task: Task): Promise<string> {
  const isNew = !settings.databaseUrl && !existsSync(settings.dataDir)
  let db
  try {
    db = await connectDatabase(settings)
  } catch (error) {
    if (!(error instanceof DataDirInUseError)) throw error
    return sendTask(settings.dataDir, task)
  }

  try {
    const report = await runTask(db, task)
    // Run from the wrong folder, a command would otherwise seem to have worked.
    if (isNew) {
      process.stderr.write(
        `This is a new database, in ${path.resolve(settings.dataDir)}.\n`
      )
    }
    return report
  } finally {
    await db.close()
  }
}
