import {
  cappedProfileSchema,
  type Profile,
  type ProfileInput,
} from "@skilled-people/shared"
import { type Placeholder, sql, type SQL } from "drizzle-orm"
import type { Connection, Database } from "../db/database"
import { type Slots, statement } from "../db/statement"
import { checked, found } from "../http/api-error"

export type ProfileRow = Omit<Profile, "can_request">

/** The columns of a ProfileRow, from a row named `users`. */
export function profileColumns(
  viewerId: Placeholder,
  skillLimit = sql`all`
): SQL {
  return sql`
    users.id, users.name, users.headline, users.city, users.photo_url, users.time_zone, users.points,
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

export function toProfile<Row extends ProfileRow>(
  viewerId: string,
  row: Row
): Row & Profile {
  const can_request =
    row.id !== viewerId && row.groups.some(group => group.shared)
  return Object.assign(row, { can_request })
}

type Lookup = { viewerId: string; id: string }

function visibleProfile(p: Slots<Lookup>): SQL {
  return sql`users where id = ${p.id} and (name <> '' or id = ${p.viewerId})`
}

const selectProfile = statement<Lookup, ProfileRow>(
  p => sql`select ${profileColumns(p.viewerId)} from ${visibleProfile(p)}`
)

const selectPresence = statement<Lookup, object>(
  p => sql`select from ${visibleProfile(p)}`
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

export async function readProfile(
  db: Connection,
  viewerId: string,
  id: string
): Promise<Profile> {
  return toProfile(
    viewerId,
    found(await selectProfile(db, { viewerId, id }), "profile")
  )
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
