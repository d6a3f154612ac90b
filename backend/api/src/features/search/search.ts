import type { Page, Profile, SearchParams } from "@skilled-people/shared"
import { eq, getTableColumns, sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { mapPage, readPage } from "../../http/paging"
import { profileFields, toProfile } from "../profiles/view"
import { users } from "../users/tables"
import {
  BEST,
  bestMatches,
  byPoints,
  type MatchSlice,
  mostPointsFirst,
  ranking,
} from "./matches"

const SKILLS_SHOWN = 3

const selectProfiles = prepare((p: MatchSlice & SearchParams) => {
  const query = sql`search_query(${p.q}, ${p.skill}, ${p.city}, nullif(array[${p.group}::uuid], '{null}'))`
  // The limit keeps it a look-up by key.
  const member = select(getTableColumns(users))
    .from(users)
    .where(eq(users.id, BEST.id))
    .limit(1)
    .as("users")
  return select(profileFields(p.viewerId, SKILLS_SHOWN))
    .from(ranking([bestMatches(query, p)], p))
    .crossJoinLateral(member)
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
