import type * as z from "zod"
import { idField, lineField } from "./fields"
import { LENGTHS } from "./limits"
import { pageParamsSchema, pageSchema } from "./pages"
import { profileSchema } from "./profiles"
import type { Routes } from "./route"
import { personSchema } from "./users"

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
    response: pageSchema(personSchema),
  },
} satisfies Routes
