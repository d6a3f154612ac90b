import { Column, is, sql, type SQL } from "drizzle-orm"
import type { PgSelectBuilder, SelectedFieldsFlat } from "drizzle-orm/pg-core"
import { drizzle } from "drizzle-orm/pg-proxy"

/** Drizzle's builder without a connection: `prepare` runs what it builds. */
const builder = drizzle(() =>
  Promise.reject(new Error("Pass the query to prepare."))
)

export const insertInto = builder.insert.bind(builder)
export const update = builder.update.bind(builder)
export const deleteFrom = builder.delete.bind(builder)
export const cte = builder.$with
export const withCtes = builder.with.bind(builder)

type Named<Fields extends SelectedFieldsFlat> = {
  [Key in keyof Fields]: Fields[Key] extends SQL<infer Value>
    ? SQL.Aliased<Value>
    : Fields[Key]
}

/**
 * Names each column by its key, so that the driver's rows need no copying.
 * Outside a subquery Drizzle writes such a name bare, so choose one that no table has.
 */
export function select<Fields extends SelectedFieldsFlat>(
  fields: Fields
): PgSelectBuilder<Named<Fields>> {
  const named = Object.entries(fields).map(([key, field]) => [
    key,
    is(field, Column) && field.name === key ? field : sql`${field}`.as(key),
  ])
  return builder.select<Named<Fields>>(Object.fromEntries(named))
}
