import { type Placeholder, sql, type SQLWrapper } from "drizzle-orm"
import { PgDialect } from "drizzle-orm/pg-core"
import type { Connection } from "./database"

export type Prepared<Params, Rows> = (
  db: Connection,
  params: Params
) => Promise<Rows>

export type RowsOf<Query> =
  Query extends PromiseLike<infer Rows> ? Rows : unknown

const dialect = new PgDialect()

const placeholders = new Proxy(
  {},
  { get: (_, name) => sql`${sql.placeholder(String(name))}` }
)

/**
 * Builds a query's text once, to run on any connection or transaction. `build` gets
 * placeholders, typed as their values so that each is checked against its column; it
 * must not branch on them. An undefined value is sent as null.
 */
export function prepare<Params extends object, Query extends SQLWrapper>(
  build: (placeholders: Params) => Query
): Prepared<Params, RowsOf<Query>> {
  // Constants go into the text, where the planner can match them to a partial index.
  const compiled = dialect.sqlToQuery(
    build(placeholders as Params)
      .getSQL()
      .inlineParams()
  )
  const names = (compiled.params as Placeholder[]).map(
    ({ name }) => name as keyof Params
  )

  return (db, params) => {
    const values = names.map(name => params[name] ?? null)
    return db.query(compiled.sql, values) as Promise<RowsOf<Query>>
  }
}
