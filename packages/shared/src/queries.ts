import * as z from "zod"
import { idField, lineField, paragraphField, tagsField } from "./fields"
import { LENGTHS, MAX_QUERY_TAGS } from "./limits"
import { modeField } from "./meetings"
import { pageParamsSchema, pageSchema } from "./pages"
import { idParams, type Routes } from "./route"
import { personSchema } from "./users"

export const QUERY_STATUSES = ["open", "closed"] as const

export const querySchema = z.object({
  id: z.string(),
  author: personSchema,
  title: z.string(),
  body: z.string(),
  tags: z.array(z.string()),
  mode: modeField.nullable(),
  status: z.enum(QUERY_STATUSES),
  offer_count: z.number(),
  created_at: z.string(),
})
export type Query = z.infer<typeof querySchema>

export const offerSchema = z.object({
  id: z.string(),
  user: personSchema,
  created_at: z.string(),
  // These two go to the query's author and the person who offered.
  message: z.string().nullable().optional(),
  meeting_id: z.string().nullable().optional(),
})
export type Offer = z.infer<typeof offerSchema>

const queryDetailSchema = querySchema.extend({
  offers: z.array(offerSchema),
})
export type QueryDetail = z.infer<typeof queryDetailSchema>

export const queryInputSchema = z.object({
  id: idField.optional(),
  title: lineField(LENGTHS.queryTitle),
  body: paragraphField(LENGTHS.queryBody).default(""),
  tags: tagsField
    .max(MAX_QUERY_TAGS, `Use at most ${MAX_QUERY_TAGS} skills.`)
    .default([]),
  mode: modeField.nullish(),
})
export type QueryInput = z.output<typeof queryInputSchema>

export const offerInputSchema = z.object({
  id: idField.optional(),
  message: paragraphField(LENGTHS.offerMessage).nullish(),
})
export type OfferInput = z.infer<typeof offerInputSchema>

export const QUERY_ROUTES = {
  "POST /queries": {
    summary: "Ask the feed who can help",
    body: queryInputSchema,
    response: querySchema,
  },
  "GET /queries": {
    summary: "The member's own queries",
    query: pageParamsSchema,
    response: pageSchema(querySchema),
  },
  "GET /queries/:id": {
    summary: "A query and its offers",
    params: idParams,
    response: queryDetailSchema,
  },
  "POST /queries/:id/offers": {
    summary: "Offer help",
    params: idParams,
    body: offerInputSchema,
    response: offerSchema,
  },
  "POST /queries/:id/close": {
    summary: "Close one's own query",
    params: idParams,
    response: querySchema,
  },
} satisfies Routes
