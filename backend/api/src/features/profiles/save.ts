import { cappedProfileSchema, type ProfileInput } from "@skilled-people/shared"
import { and, eq, sql } from "drizzle-orm"
import { cte, deleteFrom, select, update, withCtes } from "../../db/builder"
import type { Database } from "../../db/database"
import { excluded } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { checked } from "../../http/api-error"
import { skills, users } from "../users/tables"

const updateUser = prepare(
  ({ id, name, headline, city }: ProfileInput & { id: string }) =>
    update(users).set({ name, headline, city }).where(eq(users.id, id))
)

const selectSkills = prepare((p: { id: string }) =>
  select({ tag: skills.tag }).from(skills).where(eq(skills.user_id, p.id))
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
