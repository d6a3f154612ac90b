import { backUp } from "../backup/back-up"
import { restore } from "../backup/restore"
import type { Driver } from "../db/driver"
import { runSql } from "./sql-console"

/** `argument` is the script for `sql`, and an absolute path for the others. */
export type Task = { name: "sql" | "backup" | "restore"; argument: string }

/** Returns what to tell the operator. */
export async function runTask(
  db: Driver,
  { name, argument }: Task
): Promise<string> {
  switch (name) {
    case "sql":
      return runSql(db, argument)
    case "backup":
      return `Wrote ${await backUp(db, argument)} rows to ${argument}`
    case "restore":
      return `Restored ${await restore(db, argument)} rows from ${argument}`
  }
}
