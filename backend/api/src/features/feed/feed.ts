import type { FeedItem, Page, PageParams, Query } from "@skilled-people/shared"
import { desc, eq, isNotNull, sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { jsonObject, onlyIf } from "../../db/expressions"
import {
  mapPage,
  newestFirst,
  newestRows,
  type Order,
  readPage,
  type Slice,
  type TimeKey,
} from "../../http/paging"
import { readAsViewer } from "../auth/read-as-viewer"
import { notes } from "../notes/tables"
import { noteFields, type NoteRow, toNote } from "../notes/view"
import { queries } from "../queries/tables"
import { QUERY_FIELDS } from "../queries/view"

/** The note's columns mean nothing in a row that has a query. */
type FeedRow = NoteRow & { query: Query | null }

const selectFeed = readAsViewer((viewer, p: Slice<TimeKey>) =>
  select({
    ...noteFields(viewer.id),
    query: onlyIf(isNotNull(queries.id), jsonObject(QUERY_FIELDS)),
  })
    .from(newestRows(notes, p))
    // Nothing matches, so each row is either a note or a query.
    .fullJoin(newestRows(queries, p, eq(queries.status, "open")), sql`false`)
    .crossJoin(viewer)
    .orderBy(
      desc(sql`coalesce(${notes.created_at}, ${queries.created_at})`),
      desc(sql`coalesce(${notes.id}, ${queries.id})`)
    )
    .limit(p.limit)
)

const feedOrder: Order<FeedRow, TimeKey> = {
  ...newestFirst,
  keyOf: row => newestFirst.keyOf(row.query ?? row),
}

function toItem(row: FeedRow): FeedItem {
  const { query } = row
  return query ? { type: "query", query } : { type: "note", note: toNote(row) }
}

export async function readFeed(
  db: Connection,
  token: string,
  params: PageParams
): Promise<Page<FeedItem>> {
  const page = await readPage(
    params,
    feedOrder,
    slice => selectFeed(db, token, slice) as Promise<FeedRow[]>
  )
  return mapPage(page, toItem)
}
