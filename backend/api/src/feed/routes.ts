import {
  feedItemSchema,
  pageParamsSchema,
  pageSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { signedIn } from "../auth/signed-in"
import type { Services } from "../services"
import { readFeed } from "./feed"

export function feedRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Feed").get(
    "/feed",
    ({ viewer, query }) => readFeed(db, viewer.id, query),
    {
      query: pageParamsSchema,
      response: pageSchema(feedItemSchema),
      detail: { summary: "Notes and open queries, newest first" },
    }
  )
}
