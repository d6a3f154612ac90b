import {
  groupParamsSchema,
  groupSchema,
  joinGroupSchema,
  pageSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { signedIn } from "../auth/signed-in"
import { idParams } from "../http/schemas"
import type { Services } from "../services"
import { listGroups } from "./groups"
import { joinGroup, leaveGroup } from "./membership"

export function groupRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Groups")
    .get("/groups", ({ viewer, query }) => listGroups(db, viewer.id, query), {
      query: groupParamsSchema,
      response: pageSchema(groupSchema),
      detail: { summary: "Groups, the member's own first" },
    })
    .post(
      "/groups/:id/join",
      ({ viewer, params, body }) =>
        joinGroup(db, viewer.id, params.id, body.invite_code),
      {
        params: idParams,
        body: joinGroupSchema,
        response: groupSchema,
        detail: { summary: "Join by address domain or invite code" },
      }
    )
    .post(
      "/groups/:id/leave",
      ({ viewer, params }) => leaveGroup(db, viewer.id, params.id),
      {
        params: idParams,
        response: groupSchema,
        detail: { summary: "Leave a group" },
      }
    )
}
