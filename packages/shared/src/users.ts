import * as z from "zod"
import { idField, lineField, tagsField } from "./fields"
import { GROUP_KINDS } from "./groups"
import { LENGTHS, MAX_SKILLS } from "./limits"
import { pageParamsSchema } from "./pages"

/** `photo_url` is a path on the API's own origin. */
export const personSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("member"),
    id: z.string(),
    name: z.string(),
    photo_url: z.string().nullable(),
  }),
  z.object({
    kind: z.enum(["former", "invited"]),
    id: z.null(),
    name: z.null(),
    photo_url: z.null(),
  }),
])
export type Person = z.infer<typeof personSchema>

export const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  headline: z.string(),
  city: z.string(),
  photo_url: z.string().nullable(),
  time_zone: z.string().nullable(),
  points: z.number(),
  skills: z.array(z.object({ tag: z.string(), endorse_count: z.number() })),
  groups: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      kind: z.enum(GROUP_KINDS),
      shared: z.boolean(),
    })
  ),
  can_request: z.boolean(),
})
export type Profile = z.infer<typeof profileSchema>

export const meSchema = profileSchema.extend({
  email: z.string(),
  addresses: z.array(z.string()),
  profile_complete: z.boolean(),
  email_notifications: z.boolean(),
  /** Meetings with news that the member has not opened. */
  badge: z.number(),
  /** The same count for each list, so that the app can point at the right one. */
  unread: z.object({ incoming: z.number(), outgoing: z.number() }),
})
export type Me = z.infer<typeof meSchema>

export const profileInputSchema = z.object({
  name: lineField(LENGTHS.name),
  headline: lineField(LENGTHS.headline).default(""),
  city: lineField(LENGTHS.city).default(""),
  skills: tagsField.min(1, "Add at least one skill."),
})
export type ProfileInput = z.output<typeof profileInputSchema>

/** Claimed notes may push a member past the cap, which then stops only additions. */
export function cappedProfileSchema(
  currentSkills: readonly string[]
): typeof profileInputSchema {
  return profileInputSchema.refine(
    ({ skills }) =>
      skills.length <= MAX_SKILLS ||
      skills.every(tag => currentSkills.includes(tag)),
    { path: ["skills"], error: `Keep to ${MAX_SKILLS} skills.` }
  )
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name })
    return true
  } catch {
    return false
  }
}

const ZONE_HINT = "Name a time zone, like Europe/Berlin."

export const preferencesSchema = z.object({
  time_zone: z.string(ZONE_HINT).refine(isTimeZone, ZONE_HINT).optional(),
  email_notifications: z.boolean("Use true or false.").optional(),
})
export type Preferences = z.infer<typeof preferencesSchema>

export const connectionParamsSchema = pageParamsSchema.extend({
  q: lineField(LENGTHS.searchText).optional(),
})
export type ConnectionParams = z.output<typeof connectionParamsSchema>

export const searchParamsSchema = connectionParamsSchema.extend({
  skill: lineField(LENGTHS.searchText).optional(),
  group: idField.optional(),
  city: lineField(LENGTHS.searchText).optional(),
})
export type SearchParams = z.output<typeof searchParamsSchema>

export const deviceSchema = z.object({
  token: lineField({ min: 1, max: 512 }),
  platform: z.enum(["ios", "android", "web"], "Use ios, android or web."),
})
export type Device = z.infer<typeof deviceSchema>
