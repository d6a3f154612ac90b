import * as z from "zod"

const samplePersonSchema = z.object({
  name: z.string(),
  /** What a newcomer can try as this person. */
  hint: z.string(),
  email: z.string(),
  password: z.string(),
})
export type SamplePerson = z.infer<typeof samplePersonSchema>

export const configSchema = z.object({
  operator_email: z.string().nullable(),
  sends_mail: z.boolean(),
  stand_in: z.boolean(),
  /** Only the stand-in has these. */
  sample_people: z.array(samplePersonSchema).optional(),
})
export type Config = z.infer<typeof configSchema>
