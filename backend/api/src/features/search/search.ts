import {
  type Page,
  type Profile,
  type SearchParams,
  SKILLS_LISTED,
} from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { mapPage, readPage } from "../../http/paging"
import { profileFields, toProfile } from "../profiles/view"
import {
  BEST,
  BEST_USER,
  bestMatches,
  byPoints,
  type MatchSlice,
  mostPointsFirst,
  ranking,
} from "./matches"

const selectProfiles = prepare((p: MatchSlice & SearchParams) => {
  const query = sql`search_query(${p.q}, ${p.skill}, ${p.city}, nullif(array[${p.group}::uuid], '{null}'))`
  return select(profileFields(p.viewerId, SKILLS_LISTED))
    .from(ranking([bestMatches(query, p)], p))
    .crossJoinLateral(BEST_USER)
    .orderBy(...byPoints(BEST))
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
