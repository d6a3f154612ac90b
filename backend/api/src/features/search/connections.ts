import {
  type ConnectedMember,
  type ConnectionParams,
  type Page,
  SKILLS_LISTED,
} from "@skilled-people/shared"
import { and, or, sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { arrayOf, either, isAnyOf } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { mapPage, readPage } from "../../http/paging"
import { groupIdsOf } from "../groups/lookup"
import { meetings } from "../meetings/tables"
import { hasRole } from "../meetings/unread"
import { profileFields } from "../profiles/view"
import {
  BEST,
  BEST_USER,
  bestEntries,
  bestMatches,
  byPoints,
  type MatchSlice,
  mostPointsFirst,
  ranking,
} from "./matches"
import { searchEntries } from "./tables"

const selectConnections = prepare((p: MatchSlice & ConnectionParams) => {
  const inOwnGroups = bestMatches(
    sql`search_query(${p.q}, null, null, ${arrayOf(groupIdsOf(p.viewerId))})`,
    p
  )
  const helping = hasRole("helper", p.viewerId)
  const met = select({
    id: either(helping, meetings.receiver_id, meetings.helper_id),
  })
    .from(meetings)
    .where(
      and(
        or(helping, hasRole("receiver", p.viewerId)),
        sql`makes_connection(${meetings.status}, ${meetings.source})`
      )
    )
  const fromMeetings = bestEntries(
    and(
      isAnyOf(searchEntries.user_id, met),
      sql`coalesce(${searchEntries.words} @@ (select search_query(${p.q}, null, null, null)), true)`
    ),
    p
  )
  const { name, photo_url, headline, city, skills } = profileFields(
    p.viewerId,
    SKILLS_LISTED
  )
  return select({ ...BEST, name, photo_url, headline, city, skills })
    .from(ranking([inOwnGroups, fromMeetings], p))
    .crossJoinLateral(BEST_USER)
    .orderBy(...byPoints(BEST))
})

/** People who share a group with the member, or have a meeting with them. */
export async function listConnections(
  db: Connection,
  viewerId: string,
  params: ConnectionParams
): Promise<Page<ConnectedMember>> {
  const page = await readPage(params, mostPointsFirst, slice =>
    selectConnections(db, { ...params, ...slice, viewerId })
  )
  return mapPage(page, row => ({ ...row, kind: "member" }))
}
