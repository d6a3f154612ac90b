import {
  feedItemSchema,
  pageParamsSchema,
  pageSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { withToken } from "../auth/signed-in"
import type { Services } from "../services"
import { readFeed } from "./feed"

export function feedRoutes({ db }: Services): AnyElysia {
  return withToken("Feed").get(
    "/feed",
    ({ token, query }) => readFeed(db, token, query),
    {
      query: pageParamsSchema,
      response: pageSchema(feedItemSchema),
      detail: { summary: "Notes and open queries, newest first" },
    }
  )
}
