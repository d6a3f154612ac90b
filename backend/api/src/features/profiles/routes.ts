import { PROFILE_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { readProfile } from "./view"

export const profileRouter: Router<typeof PROFILE_ROUTES> = {
  tag: "Members",
  handlers: {
    "GET /users/:id": {
      withToken: ({ db }, { token, params }) =>
        readProfile(db, token, params.id),
    },
  },
}
