// SQL that Drizzle has no function for, typed from its operands.
import { type GetColumnData, sql, type SQL, type SQLWrapper } from "drizzle-orm"
import type {
  AnyPgColumn,
  PgTable,
  SelectedFieldsFlat,
} from "drizzle-orm/pg-core"
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types"

export type Expression<Value> =
  | SQL<Value>
  | AnyPgColumn<{
      data: NonNullable<Value>
      notNull: null extends Value ? boolean : true
    }>

/** A selection that gives this row. */
export type Fields<Row> = {
  [Key in keyof Row]-?: Expression<Exclude<Row[Key], undefined>>
}

/** A placeholder or a column that holds an id. */
export type Id = string | SQLWrapper

export type Rows<Row> = SQLWrapper & PromiseLike<Row[]>

export const NOW = sql<Date>`now()`

/** The value in a query's one column and one row, or null without a row. */
export function scalar<Row>(query: Rows<Row>): SQL<Row[keyof Row] | null> {
  return sql`${query}`
}

/** The values in a query's one column. */
export function arrayOf<Row>(query: Rows<Row>): SQL<Row[keyof Row][]> {
  return sql`array${query}`
}

/** Unlike IN, this runs the query first, and then looks its values up in an index. */
export function isAnyOf<Row>(
  value: SQLWrapper,
  query: Rows<Row>
): SQL<boolean> {
  return sql`${value} = any (${arrayOf(query)})`
}

export function countOf(
  table: PgTable,
  condition: SQL | undefined
): SQL<number> {
  return sql`(select count(*) from ${table} where ${condition})`
}

export function jsonRow<Row>(query: Rows<Row>): SQL<Row | null> {
  return sql`(select to_json(item) from ${query} item)`
}

export function jsonRows<Row>(query: Rows<Row>): SQL<Row[]> {
  return sql`array_to_json(array(select item from ${query} item))`
}

export function jsonObject<Selection extends SelectedFieldsFlat>(
  fields: Selection
): SQL<SelectResultFields<Selection>> {
  const pairs = Object.entries(fields).map(
    ([key, field]) => sql`${key}, ${field}`
  )
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`
}

/** Null unless the condition holds. */
export function onlyIf<Value>(
  condition: SQL,
  value: Expression<Value>
): SQL<Value | null> {
  return sql`case when ${condition} then ${value} end`
}

export function either<Value>(
  condition: SQL,
  ifTrue: Expression<Value>,
  ifFalse: Expression<Value>
): SQL<Value> {
  return sql`case when ${condition} then ${ifTrue} else ${ifFalse} end`
}

/** For an upsert: the value that the insert proposed. */
export function excluded(column: AnyPgColumn): SQL {
  return sql`excluded.${sql.identifier(column.name)}`
}

/** For an update: a value that was left out keeps what is stored. */
export function orKeep<Stored extends AnyPgColumn>(
  value: GetColumnData<Stored> | SQL<GetColumnData<Stored>> | undefined,
  stored: Stored
): SQL<GetColumnData<Stored>> {
  return sql`coalesce(${value}, ${stored})`
}

/** A timestamp as the API sends it. */
export function iso(instant: Expression<Date>): SQL<string>
export function iso(instant: Expression<Date | null>): SQL<string | null>
export function iso(instant: SQLWrapper): SQL {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

export function isoList(instants: Expression<Date[]>): SQL<string[]> {
  return sql`array(select ${iso(sql<Date>`instant`)} from unnest(${instants}) instant)`
}

export function instantList(isoTimes: string[] | undefined): SQL<Date[]> {
  return sql`${isoTimes}::text[]::timestamptz[]`
}
