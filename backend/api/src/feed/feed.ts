import type {
  FeedItem,
  Note,
  Page,
  PageParams,
  Query,
} from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { newestFirst, type Order, readPage, type TimeKey } from "../http/paging"
import { selectNotes, toNote } from "../notes/view"
import { selectQueries } from "../queries/view"

const selectAllNotes = selectNotes(() => sql`true`)
const selectOpenQueries = selectQueries(() => sql`status = 'open'`)

function subjectOf(item: FeedItem): Note | Query {
  return item.type === "note" ? item.note : item.query
}

const feedOrder: Order<FeedItem, TimeKey> = {
  ...newestFirst,
  keyOf: item => newestFirst.keyOf(subjectOf(item)),
}

function newerFirst(one: FeedItem, other: FeedItem): number {
  const [a, b] = [subjectOf(one), subjectOf(other)]
  return a.created_at + a.id < b.created_at + b.id ? 1 : -1
}

export function readFeed(
  db: Connection,
  viewerId: string,
  params: PageParams
): Promise<Page<FeedItem>> {
  return readPage(params, feedOrder, async slice => {
    const [notes, queries] = await Promise.all([
      selectAllNotes(db, { ...slice, viewerId }),
      selectOpenQueries(db, { ...slice, viewerId }),
    ])
    return [
      ...notes.map((row): FeedItem => ({ type: "note", note: toNote(row) })),
      ...queries.map((query): FeedItem => ({ type: "query", query })),
    ].sort(newerFirst)
  })
}
