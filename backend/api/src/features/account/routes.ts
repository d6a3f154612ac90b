import { ACCOUNT_ROUTES } from "@skilled-people/shared"
import { ApiError } from "../../http/api-error"
import { clientIp } from "../../http/client-ip"
import type { Router, Viewer } from "../../http/router"
import { changeProfile, saveProfile } from "../profiles/save"
import { userIdIn } from "../profiles/view"
import { deleteAccount, readMe, savePreferences } from "./account"
import { askToAddAddress, confirmAddress } from "./addresses"

function ownIdIn(params: { id: string }, viewer: Viewer): string {
  if (userIdIn(params, viewer) !== viewer.id) {
    throw new ApiError("forbidden", "You can edit only your own profile.")
  }
  return viewer.id
}

export const accountRouter: Router<typeof ACCOUNT_ROUTES> = {
  tag: "Members",
  handlers: {
    "GET /me": ({ db }, { viewer }) => readMe(db, viewer.id),
    "PATCH /me": async ({ db }, { viewer, body }) => {
      await savePreferences(db, viewer.id, body)
      return readMe(db, viewer.id)
    },
    "DELETE /me": async ({ db }, { viewer }) => {
      await deleteAccount(db, viewer.id)
      return {}
    },
    "POST /me/addresses": async ({ db }, { viewer, request, body }) => {
      await askToAddAddress(db, viewer.id, clientIp(request), body.email)
      return {}
    },
    "POST /me/addresses/confirm": async ({ db }, { viewer, body }) => {
      await confirmAddress(db, viewer.id, body.token)
      return readMe(db, viewer.id)
    },
    "PUT /users/:id": async ({ db }, { viewer, params, body }) => {
      await saveProfile(db, ownIdIn(params, viewer), body)
      return readMe(db, viewer.id)
    },
    "PATCH /users/:id": async ({ db }, { viewer, params, body }) => {
      await changeProfile(db, ownIdIn(params, viewer), body)
      return readMe(db, viewer.id)
    },
  },
}
