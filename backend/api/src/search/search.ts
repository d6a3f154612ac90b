import type { Page, Profile, SearchParams } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { constant, statement } from "../db/statement"
import { mapPage, readPage } from "../http/paging"
import { profileColumns, type ProfileRow, toProfile } from "../users/profiles"
import { bestMatches, type MatchSlice, mostPointsFirst } from "./matches"

const SKILLS_SHOWN = constant(3)

const selectProfiles = statement<
  MatchSlice & Omit<SearchParams, "limit">,
  ProfileRow
>(p => {
  const query = sql`search_query(${p.q}, ${p.skill}, ${p.city}, nullif(array[${p.group}::uuid], '{null}'))`
  return sql`
    select ${profileColumns(p.viewerId, SKILLS_SHOWN)}
    from ${bestMatches(query, p)} best, lateral (select * from users where id = best.id limit 1) users
    order by best.points desc, best.id desc`
})

export async function searchMembers(
  db: Connection,
  viewerId: string,
  params: SearchParams
): Promise<Page<Profile>> {
  const page = await readPage(params, mostPointsFirst, slice =>
    selectProfiles(db, { ...params, ...slice, viewerId })
  )
  return mapPage(page, toProfile)
}
