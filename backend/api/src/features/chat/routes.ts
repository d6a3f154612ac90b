import { CHAT_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { listMessages } from "./messages"

export const chatRouter: Router<typeof CHAT_ROUTES> = {
  tag: "Meetings",
  handlers: {
    "GET /threads/:id/messages": ({ db }, { viewer, params, query }) =>
      listMessages(db, viewer.id, params.id, query),
  },
}
