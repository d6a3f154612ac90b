import * as z from "zod"
import { refusalSchema } from "./errors"
import { idField, lineField, tagsField } from "./fields"
import { GROUP_KINDS } from "./groups"
import { LENGTHS, MAX_SKILLS } from "./limits"
import { openEnum } from "./open-enum"
import type { Routes } from "./route"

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
      kind: openEnum(GROUP_KINDS),
      shared: z.boolean(),
    })
  ),
  can_request: z.boolean(),
  /** Why not: the error that a request would get. */
  request_refusal: refusalSchema.nullable(),
})
export type Profile = z.infer<typeof profileSchema>

export const profileInputSchema = z.object({
  name: lineField(LENGTHS.name),
  headline: lineField(LENGTHS.headline).default(""),
  city: lineField(LENGTHS.city).default(""),
  skills: tagsField.min(1, "Add at least one skill."),
})
export type ProfileInput = z.output<typeof profileInputSchema>

export const profileChangeSchema = z.object({
  name: profileInputSchema.shape.name.optional(),
  headline: lineField(LENGTHS.headline).optional(),
  city: lineField(LENGTHS.city).optional(),
  add_skills: tagsField.default([]),
  remove_skills: tagsField.default([]),
})
export type ProfileChange = z.output<typeof profileChangeSchema>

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

export const userParams = z.object({
  id: z.union([z.literal("me"), idField], "That is not a valid id."),
})

export const PROFILE_ROUTES = {
  "GET /users/:id": {
    summary: "A member's profile",
    params: userParams,
    response: profileSchema,
  },
} satisfies Routes
