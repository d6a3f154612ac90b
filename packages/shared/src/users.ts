import * as z from "zod"

/** `photo_url` is a path on the API's own origin. */
export const memberSchema = z.object({
  kind: z.literal("member"),
  id: z.string(),
  name: z.string(),
  photo_url: z.string().nullable(),
})

export const personSchema = z.discriminatedUnion("kind", [
  memberSchema,
  z.object({
    kind: z.enum(["former", "invited"]),
    id: z.null(),
    name: z.null(),
    photo_url: z.null(),
  }),
])
export type Person = z.infer<typeof personSchema>
