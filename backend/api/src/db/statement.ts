import { fillPlaceholders, type Placeholder, sql, type SQL } from "drizzle-orm"
import { PgDialect } from "drizzle-orm/pg-core"
import type { Connection } from "./database"

export type Slots<Params> = Record<keyof Params, Placeholder>

export type Statement<Params, Row> = (
  db: Connection,
  params: Params
) => Promise<Row[]>

const dialect = new PgDialect()

/**
 * Builds a statement's text once, so that a request only fills in its values
 * and the database reuses the plan. An undefined value is sent as null.
 */
export function statement<Params extends object, Row = never>(
  build: (slots: Slots<Params>) => SQL
): Statement<Params, Row> {
  const slots = new Proxy({} as Slots<Params>, {
    get: (_, name) => sql.placeholder(String(name)),
  })
  const compiled = dialect.sqlToQuery(build(slots))
  const unset = Object.fromEntries(
    (compiled.params as Placeholder[]).map(slot => [slot.name, null])
  )

  return (db, params) => {
    const values = fillPlaceholders(compiled.params, { ...unset, ...params })
    const rows = db.query(
      compiled.sql,
      values.map(value => value ?? null)
    )
    return rows as Promise<Row[]>
  }
}

/** A timestamp as the API sends it. */
export function iso(instant: SQL): SQL {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

/** A fixed number in a statement's text, where the planner can see it. */
export function constant(value: number): SQL {
  return sql.raw(String(value))
}
