import type { Profile } from "@skilled-people/shared"
import { and, desc, eq, or, sql, type SQL } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { type Fields, type Id, isAnyOf, jsonRows } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { found } from "../../http/api-error"
import { LAST_INTEGER } from "../../http/paging"
import type { Viewer } from "../../http/router"
import { readAsViewer } from "../auth/read-as-viewer"
import { groupIdsOf } from "../groups/lookup"
import { groups, memberships } from "../groups/tables"
import { explainRule, ruleAgainstRequest } from "../requests/may-ask"
import { HAS_PROFILE } from "../users/lookup"
import { skills, users } from "../users/tables"

type ProfileRow = Omit<Profile, "can_request" | "request_refusal"> & {
  rule_against_request: string | null
}

export function profileFields(
  viewerId: Id,
  skillLimit = LAST_INTEGER
): Fields<ProfileRow> {
  const { id, name, headline, city, photo_url, time_zone, points } = users
  return {
    id,
    name,
    headline,
    city,
    photo_url,
    time_zone,
    points,
    rule_against_request: ruleAgainstRequest(viewerId, id),
    skills: jsonRows(
      select({ tag: skills.tag, endorse_count: skills.endorse_count })
        .from(skills)
        .where(eq(skills.user_id, id))
        .orderBy(desc(skills.endorse_count), skills.position, skills.tag)
        .limit(skillLimit)
    ),
    groups: jsonRows(
      select({
        id: groups.id,
        name: groups.name,
        kind: groups.kind,
        shared: isAnyOf(groups.id, groupIdsOf(viewerId)),
      })
        .from(memberships)
        .innerJoin(groups, eq(groups.id, memberships.group_id))
        .where(eq(memberships.user_id, id))
        .orderBy(groups.name)
    ),
  }
}

export function toProfile<Row extends ProfileRow>(row: Row): Row & Profile {
  return Object.assign(row, explainRule(row.rule_against_request))
}

function isVisibleProfile(viewerId: Id, id: Id): SQL | undefined {
  return and(eq(users.id, id), or(HAS_PROFILE, eq(users.id, viewerId)))
}

const selectProfile = readAsViewer((viewer, p: { id: string | null }) =>
  select(profileFields(viewer.id))
    .from(viewer)
    .innerJoin(
      users,
      isVisibleProfile(viewer.id, sql`coalesce(${p.id}, ${viewer.id})`)
    )
)

const selectPresence = prepare((p: { viewerId: string; id: string }) =>
  select({ id: users.id }).from(users).where(isVisibleProfile(p.viewerId, p.id))
)

/** `member` is an id, or "me". */
export async function readProfile(
  db: Connection,
  token: string,
  member: string
): Promise<Profile> {
  const id = member === "me" ? null : member
  return toProfile(found(await selectProfile(db, token, { id }), "profile"))
}

export async function requireProfile(
  db: Connection,
  viewerId: string,
  id: string
): Promise<void> {
  found(await selectPresence(db, { viewerId, id }), "profile")
}

export function userIdIn(params: { id: string }, viewer: Viewer): string {
  return params.id === "me" ? viewer.id : params.id
}
