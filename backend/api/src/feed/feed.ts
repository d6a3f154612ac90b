import type { FeedItem, Page, PageParams, Query } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import { viewerStatement } from "../auth/viewer-statement"
import type { Connection } from "../db/database"
import {
  mapPage,
  newestFirst,
  newestRows,
  type Order,
  readPage,
  type Slice,
  type TimeKey,
} from "../http/paging"
import { noteColumns, type NoteRow, toNote } from "../notes/view"
import { QUERY_COLUMNS } from "../queries/view"

/** The note's columns mean nothing in a row that has a query. */
type FeedRow = NoteRow & { query: Query | null }

const selectFeed = viewerStatement<Slice<TimeKey>, FeedRow>(
  (viewerId, p) => sql`
    select ${noteColumns(viewerId)},
      case when notes.id is null then
        (select to_json(query) from (select ${QUERY_COLUMNS} from queries where id = item.id) query)
      end as query
    from (
      (select id, created_at, row(notes.*)::notes as note from ${newestRows(sql`notes`, sql`true`, p)} notes
        order by created_at desc, id desc)
      union all
      (select id, created_at, null from ${newestRows(sql`queries`, sql`status = 'open'`, p)} queries
        order by created_at desc, id desc)
      order by created_at desc, id desc limit ${p.limit}
    ) item, lateral (select (note).*) notes
    order by item.created_at desc, item.id desc`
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
  const page = await readPage(params, feedOrder, slice =>
    selectFeed(db, token, slice)
  )
  return mapPage(page, toItem)
}
