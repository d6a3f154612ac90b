import {
  addressInputSchema,
  meSchema,
  preferencesSchema,
  profileInputSchema,
  profileSchema,
  tokenInputSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { signedIn, withToken } from "../auth/signed-in"
import { ApiError } from "../http/api-error"
import { clientIp } from "../http/read-request"
import { nothing } from "../http/schemas"
import type { Services } from "../services"
import { deleteAccount, readMe, savePreferences } from "./account"
import { askToAddAddress, confirmAddress } from "./addresses"
import { readProfile, saveProfile } from "./profiles"
import { userIdIn, userParams } from "./user-params"

export function profileRoutes({ db }: Services): AnyElysia {
  return withToken("Members").get(
    "/users/:id",
    ({ token, params }) => readProfile(db, token, params.id),
    {
      params: userParams,
      response: profileSchema,
      detail: { summary: "A member's profile" },
    }
  )
}

export function userRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Members")
    .get("/me", ({ viewer }) => readMe(db, viewer.id), {
      response: meSchema,
      detail: { summary: "The signed-in member" },
    })
    .patch(
      "/me",
      async ({ viewer, body }) => {
        await savePreferences(db, viewer.id, body)
        return readMe(db, viewer.id)
      },
      {
        body: preferencesSchema,
        response: meSchema,
        detail: { summary: "Set the time zone, or turn mail on or off" },
      }
    )
    .delete(
      "/me",
      async ({ viewer }) => {
        await deleteAccount(db, viewer.id)
        return {}
      },
      { response: nothing, detail: { summary: "Delete the account" } }
    )
    .post(
      "/me/addresses",
      async ({ viewer, request, body }) => {
        await askToAddAddress(db, viewer.id, clientIp(request), body.email)
        return {}
      },
      {
        body: addressInputSchema,
        response: nothing,
        detail: { summary: "Mail a link that confirms a further address" },
      }
    )
    .post(
      "/me/addresses/confirm",
      async ({ viewer, body }) => {
        await confirmAddress(db, viewer.id, body.token)
        return readMe(db, viewer.id)
      },
      {
        body: tokenInputSchema,
        response: meSchema,
        detail: { summary: "Confirm a further address" },
      }
    )
    .put(
      "/users/:id",
      async ({ viewer, params, body }) => {
        if (userIdIn(params, viewer) !== viewer.id) {
          throw new ApiError("forbidden", "You can edit only your own profile.")
        }
        await saveProfile(db, viewer.id, body)
        return readMe(db, viewer.id)
      },
      {
        params: userParams,
        body: profileInputSchema,
        response: meSchema,
        detail: { summary: "Save one's own profile" },
      }
    )
}
