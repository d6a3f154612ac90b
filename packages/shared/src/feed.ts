import * as z from "zod"
import { noteSchema } from "./notes"
import { pageParamsSchema, pageSchema } from "./pages"
import { querySchema } from "./queries"
import type { Routes } from "./route"

const feedItemSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("note"), note: noteSchema }),
  z.object({ type: z.literal("query"), query: querySchema }),
])
export type FeedItem = z.infer<typeof feedItemSchema>

export const FEED_ROUTES = {
  "GET /feed": {
    summary: "Notes and open queries, newest first",
    query: pageParamsSchema,
    response: pageSchema(feedItemSchema),
  },
} satisfies Routes
