import {
  cappedProfileSchema,
  type ProfileChange,
  type ProfileInput,
} from "@skilled-people/shared"
import { and, eq, sql } from "drizzle-orm"
import { cte, deleteFrom, select, update, withCtes } from "../../db/builder"
import type { Database } from "../../db/database"
import { excluded, orKeep } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { checked } from "../../http/api-error"
import { skills, users } from "../users/tables"

const updateUser = prepare((p: Partial<ProfileInput> & { id: string }) =>
  update(users)
    .set({
      name: orKeep(p.name, users.name),
      headline: orKeep(p.headline, users.headline),
      city: orKeep(p.city, users.city),
    })
    .where(eq(users.id, p.id))
    .returning({ name: users.name })
)

const selectSkills = prepare((p: { id: string }) =>
  select({ tag: skills.tag })
    .from(skills)
    .where(eq(skills.user_id, p.id))
    .orderBy(skills.position, skills.tag)
)

const replaceSkills = prepare((p: { id: string; skills: string[] }) => {
  const tags = sql`${p.skills}::text[]`
  const dropped = cte("dropped").as(
    deleteFrom(skills).where(
      and(eq(skills.user_id, p.id), sql`${skills.tag} <> all (${tags})`)
    )
  )
  return withCtes(dropped)
    .insert(skills)
    .values({
      user_id: p.id,
      tag: sql`unnest(${tags})`,
      position: sql`generate_subscripts(${tags}, 1)`,
    })
    .onConflictDoUpdate({
      target: [skills.user_id, skills.tag],
      set: { position: excluded(skills.position) },
    })
})

function storeProfile(
  db: Database,
  id: string,
  fields: Partial<ProfileInput>,
  skillsAfter: (current: string[]) => string[]
): Promise<void> {
  return db.transaction(async tx => {
    // First, for its lock: no claim or endorsement touches the skills meanwhile.
    const [user] = await updateUser(tx, { ...fields, id })
    const current = (await selectSkills(tx, { id })).map(skill => skill.tag)
    const profile = checked(cappedProfileSchema(current), {
      ...user,
      skills: skillsAfter(current),
    })
    await replaceSkills(tx, { id, skills: profile.skills })
  })
}

export function saveProfile(
  db: Database,
  id: string,
  profile: ProfileInput
): Promise<void> {
  return storeProfile(db, id, profile, () => profile.skills)
}

export function changeProfile(
  db: Database,
  id: string,
  { add_skills, remove_skills, ...fields }: ProfileChange
): Promise<void> {
  return storeProfile(db, id, fields, current => [
    ...current.filter(tag => !remove_skills.includes(tag)),
    ...add_skills,
  ])
}
