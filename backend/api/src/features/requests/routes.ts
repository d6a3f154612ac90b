import { REQUEST_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { authorId } from "../auth/sessions"
import { requestMeeting } from "./request"

export const requestRouter: Router<typeof REQUEST_ROUTES> = {
  tag: "Meetings",
  handlers: {
    "POST /meetings": ({ db }, { viewer, body }) =>
      requestMeeting(db, authorId(viewer), body),
  },
}
