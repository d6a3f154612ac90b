import type * as z from "zod"
import { idField, lineField } from "./fields"
import { LENGTHS } from "./limits"
import { pageParamsSchema, pageSchema } from "./pages"
import { profileSchema } from "./profiles"
import type { Routes } from "./route"
import { memberSchema } from "./users"

/** How many of a member's skills a list gives. */
export const SKILLS_LISTED = 3

/** A Person, with enough of their profile to tell namesakes apart. */
const connectedMemberSchema = memberSchema.extend(
  profileSchema.pick({ headline: true, city: true, skills: true }).shape
)
export type ConnectedMember = z.infer<typeof connectedMemberSchema>

const connectionParamsSchema = pageParamsSchema.extend({
  q: lineField(LENGTHS.searchText).optional(),
})
export type ConnectionParams = z.output<typeof connectionParamsSchema>

const searchParamsSchema = connectionParamsSchema.extend({
  skill: lineField(LENGTHS.searchText).optional(),
  group: idField.optional(),
  city: lineField(LENGTHS.searchText).optional(),
})
export type SearchParams = z.output<typeof searchParamsSchema>

export const SEARCH_ROUTES = {
  "GET /search": {
    summary: "Find members, most points first",
    query: searchParamsSchema,
    response: pageSchema(profileSchema),
  },
  "GET /connections": {
    summary: "People whom the member may introduce",
    query: connectionParamsSchema,
    response: pageSchema(connectedMemberSchema),
  },
} satisfies Routes
