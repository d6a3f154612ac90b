import {
  messageSchema,
  pageParamsSchema,
  pageSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { signedIn } from "../auth/signed-in"
import { idParams } from "../http/schemas"
import type { Services } from "../services"
import { listMessages } from "./messages"

export function chatRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Meetings").get(
    "/threads/:id/messages",
    ({ viewer, params, query }) =>
      listMessages(db, viewer.id, params.id, query),
    {
      params: idParams,
      query: pageParamsSchema,
      response: pageSchema(messageSchema),
      detail: {
        summary:
          "A thread's messages, newest first, by the thread's id or its meeting's",
      },
    }
  )
}
