import { idField } from "@skilled-people/shared"
import { sql, type SQL } from "drizzle-orm"
import * as z from "zod"
import { constant, type Slots } from "../db/statement"
import { LAST_ID, LAST_INTEGER, type Order, type Slice } from "../http/paging"

const rankKey = z.object({ points: z.int32(), id: idField })
type Rank = z.infer<typeof rankKey>

export type MatchSlice = Slice<Rank> & { viewerId: string }

export const mostPointsFirst: Order<Rank, Rank> = {
  key: rankKey,
  start: { points: LAST_INTEGER, id: LAST_ID },
  keyOf: ({ points, id }) => ({ points, id }),
}

const SCANNED = constant(500)

/** Members after the cursor, but never the viewer. */
function isCandidate(id: SQL, p: Slots<MatchSlice>): SQL {
  return sql`${id} <> ${p.viewerId} and (points, ${id}) < (${p.points}, ${p.id}::uuid)`
}

/** The ids and points of the best members whose search entry meets a condition. */
export function bestEntries(condition: SQL, p: Slots<MatchSlice>): SQL {
  return sql`(
    select user_id as id, points from search_entries
    where ${condition} and ${isCandidate(sql`user_id`, p)}
    order by points desc, user_id desc limit ${p.limit})`
}

/**
 * The ids and points of the best members for a `search_query`. A common word fills the
 * page from the next members by points; a rare one is quick to find in the word index.
 */
export function bestMatches(query: SQL, p: Slots<MatchSlice>): SQL {
  const wanted = sql`(select query from wanted)`
  const byPoints = sql`
    select id, points from users where name <> '' and ${isCandidate(sql`id`, p)}
    order by points desc, id desc`
  const isPageShort = sql`(select count(*) from near) < ${p.limit} and exists (${byPoints} offset ${SCANNED})`
  return sql`(
    with wanted as materialized (select ${query} as query),
    near as materialized (
      select * from (${byPoints} limit ${SCANNED}) scanned
      where ${wanted} is null or (select words from search_entries where user_id = id) @@ ${wanted}
      limit ${p.limit})
    select * from near
    union ${bestEntries(sql`${isPageShort} and words @@ ${wanted}`, p)}
    order by points desc, id desc limit ${p.limit})`
}
