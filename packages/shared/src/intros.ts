import * as z from "zod"
import { idField, paragraphField } from "./fields"
import { LENGTHS } from "./limits"
import { MEETING_STATUSES } from "./meetings"
import { pageParamsSchema, pageSchema } from "./pages"
import type { Routes } from "./route"
import { personSchema } from "./users"

export const introSchema = z.object({
  id: z.string(),
  introducer: personSchema,
  receiver: personSchema,
  helper: personSchema,
  message: z.string(),
  status: z.enum(MEETING_STATUSES),
  /** Null for the introducer, who never sees the meeting itself. */
  meeting_id: z.string().nullable(),
  created_at: z.string(),
})
export type Intro = z.infer<typeof introSchema>

export const introInputSchema = z
  .object({
    id: idField.optional(),
    receiver_id: idField,
    helper_id: idField,
    message: paragraphField(LENGTHS.introMessage),
  })
  .refine(intro => intro.receiver_id !== intro.helper_id, {
    path: ["helper_id"],
    error: "Pick two different people.",
  })
export type IntroInput = z.infer<typeof introInputSchema>

export const INTRO_ROUTES = {
  "POST /intros": {
    summary: "Introduce two connections",
    body: introInputSchema,
    response: introSchema,
  },
  "GET /intros": {
    summary: "Introductions that involve the member",
    query: pageParamsSchema,
    response: pageSchema(introSchema),
  },
} satisfies Routes
