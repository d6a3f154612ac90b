import { idField } from "@skilled-people/shared"
import {
  and,
  desc,
  eq,
  getTableColumns,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm"
import * as z from "zod"
import { select } from "../../db/builder"
import type { Fields, Rows } from "../../db/expressions"
import {
  LAST_ID,
  LAST_INTEGER,
  type Order,
  type Slice,
} from "../../http/paging"
import { HAS_PROFILE } from "../users/lookup"
import { users } from "../users/tables"
import { searchEntries } from "./tables"

const rankKey = z.object({ points: z.int32(), id: idField })
type Rank = z.infer<typeof rankKey>

export type MatchSlice = Slice<Rank> & { viewerId: string }

export const mostPointsFirst: Order<Rank, Rank> = {
  key: rankKey,
  start: { points: LAST_INTEGER, id: LAST_ID },
  keyOf: ({ points, id }) => ({ points, id }),
}

const SCANNED = 500

/** The columns of a `ranking`. */
export const BEST = {
  id: sql<string>`best.id`,
  points: sql<number>`best.points`,
}

/** The user of each row of a `ranking`. The limit keeps it a look-up by key. */
export const BEST_USER = select(getTableColumns(users))
  .from(users)
  .where(eq(users.id, BEST.id))
  .limit(1)
  .as("users")

/** Members after the cursor, but never the viewer. */
function isCandidate({ id, points }: Fields<Rank>, p: MatchSlice): SQL {
  return sql`${id} <> ${p.viewerId} and (${points}, ${id}) < (${p.points}, ${p.id}::uuid)`
}

export function byPoints({ id, points }: Fields<Rank>): SQL[] {
  return [desc(points), desc(id)]
}

/** A table of the best from several lists of ids and points, each member once. */
export function ranking(lists: SQLWrapper[], { limit }: MatchSlice): SQL {
  return sql`(${sql.join(lists, sql` union `)} order by points desc, id desc limit ${limit}) best`
}

/** The best members whose search entry meets a condition. */
export function bestEntries(
  condition: SQL | undefined,
  p: MatchSlice
): Rows<Rank> {
  const rank = { id: searchEntries.user_id, points: searchEntries.points }
  return select(rank)
    .from(searchEntries)
    .where(and(condition, isCandidate(rank, p)))
    .orderBy(...byPoints(rank))
    .limit(p.limit)
}

/**
 * The best members for a `search_query`. A common word fills the page from the next
 * members by points; a rare one is quick to find in the word index.
 */
export function bestMatches(query: SQL, p: MatchSlice): SQL {
  const wanted = sql`(select query from wanted)`
  const rank = { id: users.id, points: users.points }
  const nextByPoints = select(rank)
    .from(users)
    .where(and(HAS_PROFILE, isCandidate(rank, p)))
    .orderBy(...byPoints(rank))
    .getSQL()
  const words = select({ words: searchEntries.words })
    .from(searchEntries)
    .where(eq(searchEntries.user_id, users.id))
  const isPageShort = sql`(select count(*) from near) < ${p.limit} and exists (${nextByPoints} offset ${SCANNED})`
  return sql`(
    with wanted as materialized (select ${query} as query),
    near as materialized (
      select * from (${nextByPoints} limit ${SCANNED}) ${users}
      where ${wanted} is null or ${words} @@ ${wanted} limit ${p.limit})
    select * from near
    union ${bestEntries(sql`${isPageShort} and ${searchEntries.words} @@ ${wanted}`, p)})`
}
