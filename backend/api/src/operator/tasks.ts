import { backUp } from "./back-up"
import { restore } from "./restore"
import type { Driver } from "../db/driver"
import { countRows, runSql } from "./sql-console"

/** `argument` is the script for `sql`, and an absolute path for the others. */
export type Task = { name: "sql" | "backup" | "restore"; argument: string }

/** Returns what to tell the operator. */
export async function runTask(
  db: Driver,
  { name, argument }: Task,
  interrupt?: AbortSignal
): Promise<string> {
  switch (name) {
    case "sql":
      return runSql(db, argument, interrupt)
    case "backup":
      return `Wrote ${countRows(await backUp(db, argument, interrupt))} to ${argument}`
    case "restore":
      return `Restored ${countRows(await restore(db, argument, interrupt))} from ${argument}`
  }
}
