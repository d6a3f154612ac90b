import { openDatabase } from "../db/open"
import type { Settings } from "../env"
import { createLogger } from "../logger"
import { serveTasks } from "./socket"
import { serveUntilSignal } from "./serve"

const FIRST_GROUP = `insert into groups (name, kind, email_domain, invite_code) values ('Harbor Labs', 'company', 'harbor.example', new_invite_code()) returning invite_code`

/** `sqlCommand` is how this operator reaches the console. */
export async function start(
  settings: Settings,
  sqlCommand: string
): Promise<void> {
  const db = await openDatabase(settings)
  let tasks
  try {
    if (!settings.databaseUrl) tasks = await serveTasks(db, settings.dataDir)
    const groups = await db.query("select from groups limit 1", [])
    const notices = [
      !settings.smtpUrl &&
        "No SMTP_URL is set, so the link in each mail is printed here.",
      groups.length === 0 &&
        `There is no group yet. Create one, with your own name and domain:\n\n  ${sqlCommand} "${FIRST_GROUP}"\n`,
    ].filter(Boolean)

    await serveUntilSignal(
      { db, settings, logger: createLogger(settings.logLevel) },
      url =>
        [`Skilled People is running at ${url}/app/`, ...notices].join("\n"),
      tasks
    )
  } finally {
    await tasks?.stop()
    await db.close()
  }
}
