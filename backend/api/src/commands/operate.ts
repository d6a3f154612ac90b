import { DataDirInUseError } from "../db/data-dir"
import { connectDatabase } from "../db/open"
import type { Settings } from "../env"
import { sendTask } from "../operator/socket"
import { runTask, type Task } from "../operator/tasks"

/** Does the task here, or has the server do it when that holds the embedded database. */
export async function operate(settings: Settings, task: Task): Promise<string> {
  let db
  try {
    db = await connectDatabase(settings)
  } catch (error) {
    if (!(error instanceof DataDirInUseError)) throw error
    return sendTask(settings.dataDir, task)
  }

  try {
    return await runTask(db, task)
  } finally {
    await db.close()
  }
}
