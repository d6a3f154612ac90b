import { readFileSync } from "node:fs"
import { listTables, quoteName } from "../src/db/catalog"

export const SAMPLE_SQL = readFileSync(
  new URL("sample-data.sql", import.meta.url),
  "utf8"
)

/** Every row of every table, in an order that does not depend on the database. */
export async function readEverything(db) {
  const everything = {}
  for (const { name } of await listTables(db)) {
    const rows = await db.query(
      `select row_to_json(stored)::text as json from ${quoteName(name)} stored`,
      []
    )
    everything[name] = rows.map(row => row.json).sort()
  }
  return everything
}

export async function readPoints(db) {
  const rows = await db.query(
    "select split_part(email, '@', 1) as who, points from users where email is not null",
    []
  )
  return Object.fromEntries(rows.map(({ who, points }) => [who, points]))
}
