import type { ConnectionParams, Page, Person } from "@skilled-people/shared"
import { and, or, sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { arrayOf, either, isAnyOf } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { mapPage, readPage } from "../../http/paging"
import { groupIdsOf } from "../groups/lookup"
import { meetings } from "../meetings/tables"
import { hasRole } from "../meetings/unread"
import { person } from "../users/person"
import {
  BEST,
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
  return select({ ...BEST, person: person(BEST.id) })
    .from(ranking([inOwnGroups, fromMeetings], p))
    .orderBy(...byPoints(BEST))
})

/** People who share a group with the member, or have a meeting with them. */
export async function listConnections(
  db: Connection,
  viewerId: string,
  params: ConnectionParams
): Promise<Page<Person>> {
  const page = await readPage(params, mostPointsFirst, slice =>
    selectConnections(db, { ...params, ...slice, viewerId })
  )
  return mapPage(page, row => row.person)
}
