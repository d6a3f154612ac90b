import type { Driver, ScriptResult } from "../db/driver"
import { setUpIfNew } from "../db/migrate"
import { OperatorError } from "../operator-error"

// The embedded database would wait for the rows for ever, and the server with it.
const COPY_THROUGH_CLIENT =
  /(?:^|;|\*\/)\s*copy\b[^;]*\b(?:from\s+stdin|to\s+stdout)\b/im

/** Runs a script as one transaction, unless it says otherwise, and describes each result. */
export async function runSql(
  db: Driver,
  script: string,
  interrupt?: AbortSignal
): Promise<string> {
  if (COPY_THROUGH_CLIENT.test(script)) {
    throw new OperatorError(
      "The console cannot COPY from stdin or to stdout. Use INSERT and SELECT, or backup and restore."
    )
  }
  await db.longTransaction(setUpIfNew)
  const results = await db.longTransaction(async tx => {
    const [before] = await tx.runScript("select quote_ident(session_user)")
    try {
      const results = await tx.runScript(script)
      await tx.runScript("commit")
      return results
    } finally {
      // The embedded database's one connection goes back to the server.
      await tx.runScript(
        `rollback; set session authorization ${before?.rows[0]?.[0]}; reset role; reset all`
      )
    }
  }, interrupt)
  return results.map(describeResult).join("\n\n")
}

function describeResult({
  command,
  count,
  columns,
  rows,
}: ScriptResult): string {
  if (columns.length === 0) return `${command} ${count ?? ""}`.trim()

  const cells = rows.map(row => row.map(value => escapeControls(value ?? "")))
  const widths = columns.map((name, index) =>
    cells.reduce(
      (width, row) => Math.max(width, row[index]?.length ?? 0),
      name.length
    )
  )
  const toLine = (row: string[]): string =>
    row
      .map((cell, index) => cell.padEnd(widths[index] ?? 0))
      .join(" | ")
      .trimEnd()

  return [
    toLine(columns),
    widths.map(width => "-".repeat(width)).join("-+-"),
    ...cells.map(toLine),
    `(${countRows(rows.length)})`,
  ].join("\n")
}

export function countRows(count: number): string {
  return `${count} ${count === 1 ? "row" : "rows"}`
}

/** Members wrote these values, and a terminal would obey their control characters. */
function escapeControls(value: string): string {
  return value.replace(/\p{Cc}/gu, character =>
    character === "\n"
      ? "\\n"
      : `\\x${character.charCodeAt(0).toString(16).padStart(2, "0")}`
  )
}
