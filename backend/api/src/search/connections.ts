import type { ConnectionParams, Page, Person } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { mapPage, readPage } from "../http/paging"
import { person } from "../users/person"
import {
  bestEntries,
  bestMatches,
  type MatchSlice,
  mostPointsFirst,
} from "./matches"

type ConnectionRow = { id: string; points: number; person: Person }

const selectConnections = statement<MatchSlice & { q?: string }, ConnectionRow>(
  p => {
    const inOwnGroups = sql`search_query(${p.q}, null, null, array(select group_id from memberships where user_id = ${p.viewerId}))`
    const words = sql`(select search_query(${p.q}, null, null, null))`
    const hasMet = sql`user_id = any (array(
      select case when helper_id = ${p.viewerId} then receiver_id else helper_id end from meetings
      where (helper_id = ${p.viewerId} or receiver_id = ${p.viewerId}) and makes_connection(status, source)))`
    return sql`
      select id, points, ${person(sql`best.id`)} as person from (
        select * from ${bestMatches(inOwnGroups, p)} in_groups
        union ${bestEntries(sql`${hasMet} and coalesce(words @@ ${words}, true)`, p)}
        order by points desc, id desc limit ${p.limit}
      ) best order by points desc, id desc`
  }
)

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
