import * as z from "zod"
import type { Routes } from "./route"

const samplePersonSchema = z.object({
  name: z.string(),
  /** What a newcomer can try as this person. */
  hint: z.string(),
  email: z.string(),
  password: z.string(),
})
export type SamplePerson = z.infer<typeof samplePersonSchema>

const configSchema = z.object({
  operator_email: z.string().nullable(),
  sends_mail: z.boolean(),
  stand_in: z.boolean(),
  /** Only the stand-in has these. */
  sample_people: z.array(samplePersonSchema).optional(),
})
export type Config = z.infer<typeof configSchema>

export const SYSTEM_ROUTES = {
  "GET /health": {
    summary: "Answers once the database does",
    public: true,
    response: z.object({ status: z.literal("ok") }),
  },
  "GET /config": {
    summary: "What the app needs to know of this server",
    public: true,
    response: configSchema,
  },
} satisfies Routes
