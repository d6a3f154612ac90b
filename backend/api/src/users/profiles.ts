import {
  cappedProfileSchema,
  type Profile,
  type ProfileInput,
} from "@skilled-people/shared"
import { sql, type SQL, type SQLWrapper } from "drizzle-orm"
import { viewerStatement } from "../auth/viewer-statement"
import type { Connection, Database } from "../db/database"
import { statement } from "../db/statement"
import { checked, found } from "../http/api-error"

export type ProfileRow = Omit<Profile, "can_request"> & { is_own: boolean }

/** The columns of a ProfileRow, from a row named `users`. */
export function profileColumns(
  viewerId: SQLWrapper,
  skillLimit = sql`all`
): SQL {
  return sql`
    users.id, users.name, users.headline, users.city, users.photo_url, users.time_zone, users.points,
    users.id = ${viewerId} as is_own,
    array_to_json(array(
      select skill from (
        select tag, endorse_count from skills where user_id = users.id
        order by endorse_count desc, position, tag limit ${skillLimit}) skill
    )) as skills,
    array_to_json(array(
      select json_build_object('id', groups.id, 'name', groups.name, 'kind', kind,
        'shared', group_id in (select group_id from memberships where user_id = ${viewerId}))
      from memberships join groups on groups.id = group_id
      where user_id = users.id order by groups.name
    )) as groups`
}

export function toProfile<Row extends ProfileRow>(row: Row): Row & Profile {
  const can_request = !row.is_own && row.groups.some(group => group.shared)
  const request_refusal = can_request
    ? null
    : row.is_own
      ? {
          code: "invalid",
          message: "You cannot request a meeting with yourself.",
        }
      : {
          code: "no_shared_group",
          message: "You share no group with this person.",
        }
  return Object.assign(row, { can_request, request_refusal })
}

function visibleProfile(viewerId: SQLWrapper, id: SQLWrapper): SQL {
  return sql`users where id = ${id} and (name <> '' or id = ${viewerId})`
}

const selectProfile = viewerStatement<{ id: string | null }, ProfileRow>(
  (viewerId, p) => sql`
    select ${profileColumns(viewerId)}
    from ${visibleProfile(viewerId, sql`coalesce(${p.id}, ${viewerId})`)}`
)

const selectPresence = statement<{ viewerId: string; id: string }, object>(
  p => sql`select from ${visibleProfile(p.viewerId, p.id)}`
)

const updateUser = statement<ProfileInput & { id: string }>(
  p => sql`
    update users set name = ${p.name}, headline = ${p.headline}, city = ${p.city}
    where id = ${p.id}`
)

const selectSkills = statement<{ id: string }, { tag: string }>(
  p => sql`select tag from skills where user_id = ${p.id}`
)

const replaceSkills = statement<{ id: string; skills: string[] }>(
  p => sql`
    with dropped as (delete from skills where user_id = ${p.id} and tag <> all (${p.skills}::text[]))
    insert into skills (user_id, tag, position)
    select ${p.id}::uuid, tag, position from unnest(${p.skills}::text[]) with ordinality typed (tag, position)
    on conflict (user_id, tag) do update set position = excluded.position`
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

export function saveProfile(
  db: Database,
  id: string,
  profile: ProfileInput
): Promise<void> {
  return db.transaction(async tx => {
    // First, for its lock: no claim or endorsement touches the skills meanwhile.
    await updateUser(tx, { ...profile, id })
    const current = await selectSkills(tx, { id })
    checked(cappedProfileSchema(current.map(skill => skill.tag)), profile)
    await replaceSkills(tx, { id, skills: profile.skills })
  })
}
