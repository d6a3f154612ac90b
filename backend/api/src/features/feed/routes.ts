import { FEED_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { readFeed } from "./feed"

export const feedRouter: Router<typeof FEED_ROUTES> = {
  tag: "Feed",
  handlers: {
    "GET /feed": {
      withToken: ({ db }, { token, query }) => readFeed(db, token, query),
    },
  },
}
