import {
  idField,
  type Page,
  PAGE_SIZE,
  type PageParams,
} from "@skilled-people/shared"
import {
  and,
  desc,
  getTableColumns,
  getTableName,
  sql,
  type SQL,
  type Subquery,
} from "drizzle-orm"
import type { PgColumn, PgTable } from "drizzle-orm/pg-core"
import * as z from "zod"
import { select } from "../db/builder"
import { ApiError } from "./api-error"

/** A list's order. A cursor is the last row's key, so new rows never shift a page. */
export type Order<Row, Key> = {
  key: z.ZodType<Key>
  /** A key ahead of every row. */
  start: Key
  keyOf: (row: Row) => Key
}

export type Slice<Key> = Key & { limit: number }

export async function readPage<Row, Key extends object>(
  { limit, cursor }: PageParams,
  order: Order<Row, Key>,
  read: (slice: Slice<Key>) => Promise<Row[]>
): Promise<Page<Row>> {
  const after = cursor ? decodeCursor(cursor, order.key) : order.start
  const rows = await read({ ...after, limit: limit + 1 })
  const items = rows.slice(0, limit)
  const last = rows.length > limit ? items.at(-1) : undefined
  return { items, next: last ? encodeCursor(order.keyOf(last)) : null }
}

export function mapPage<Row, Item>(
  { items, next }: Page<Row>,
  toItem: (row: Row) => Item
): Page<Item> {
  return { items: items.map(toItem), next }
}

function encodeCursor(key: object): string {
  return Buffer.from(JSON.stringify(key)).toString("base64url")
}

function decodeCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()))
  } catch {
    throw new ApiError("invalid", "Pass the last page's next as the cursor.", {
      field: "cursor",
    })
  }
}

export const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff"
export const LAST_INTEGER = 2 ** 31 - 1

/** Text in a cursor, which PostgreSQL must be able to take. */
export const textKey = z.string().regex(/^[^\0]*$/)

export const timeKeySchema = z.object({
  // PostgreSQL has no year 0.
  at: z.iso.datetime({ precision: 3 }).regex(/^(?!0000)/),
  id: idField,
})
export type TimeKey = z.infer<typeof timeKeySchema>

export const newestFirst: Order<{ created_at: string; id: string }, TimeKey> = {
  key: timeKeySchema,
  start: { at: "9999-12-31T00:00:00.000Z", id: LAST_ID },
  keyOf: row => ({ at: row.created_at, id: row.id }),
}

type Dated = { created_at: PgColumn; id: PgColumn }

export function byNewest({ created_at, id }: Dated): SQL[] {
  return [desc(created_at), desc(id)]
}

/** The rows of a `newestFirst` slice, under the table's own name. */
export function newestRows(
  table: PgTable & Dated,
  slice: Slice<TimeKey>,
  condition?: SQL
): Subquery {
  const newest = (
    source: PgTable | Subquery,
    limit: number,
    where?: SQL
  ): Subquery =>
    select(getTableColumns(table))
      .from(source)
      .where(where)
      .orderBy(...byNewest(table))
      .limit(limit)
      .as(getTableName(table))
  const isOlder = sql`(${table.created_at}, ${table.id}) < (${slice.at}::timestamptz, ${slice.id}::uuid)`
  // The fixed limit shows the planner how few rows are read, so it keeps one index plan.
  return newest(
    newest(table, PAGE_SIZE.max + 1, and(condition, isOlder)),
    slice.limit
  )
}
