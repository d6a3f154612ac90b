import * as z from "zod"
import { noteSchema } from "./notes"
import { querySchema } from "./queries"

export const feedItemSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("note"), note: noteSchema }),
  z.object({ type: z.literal("query"), query: querySchema }),
])
export type FeedItem = z.infer<typeof feedItemSchema>
