import { GROUP_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { joinGroup, leaveGroup } from "./membership"
import { listGroups } from "./view"

export const groupRouter: Router<typeof GROUP_ROUTES> = {
  tag: "Groups",
  handlers: {
    "GET /groups": ({ db }, { viewer, query }) =>
      listGroups(db, viewer.id, query),
    "POST /groups/:id/join": ({ db }, { viewer, params, body }) =>
      joinGroup(db, viewer.id, params.id, body.invite_code),
    "POST /groups/:id/leave": ({ db }, { viewer, params }) =>
      leaveGroup(db, viewer.id, params.id),
  },
}
