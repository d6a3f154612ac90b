import { AUTH_ROUTES, type Session } from "@skilled-people/shared"
import type { Connection } from "../../db/database"
import { clientIp } from "../../http/client-ip"
import { tokenOf } from "../../http/read-request"
import type { Router } from "../../http/router"
import { countAttempt } from "../limits/attempts"
import { AUTH_CALLS } from "./limits"
import { addressOfLink, signInWithLink } from "./link-sign-in"
import { mailLink } from "./links"
import { signInWithPassword } from "./password-sign-in"
import { hashNewPassword } from "./passwords"
import { endSession } from "./sessions"

export const authRouter: Router<typeof AUTH_ROUTES> = {
  tag: "Accounts",
  guardPublic: ({ db }, request) =>
    countAttempt(db, AUTH_CALLS, { subject: clientIp(request) }),
  handlers: {
    "POST /auth/logout": async ({ db }, { request }) => {
      await endSession(db, tokenOf(request))
      return {}
    },
    "POST /auth/signup": async ({ db }, { request, body }) => {
      await mailLink(db, clientIp(request), {
        purpose: "sign_up",
        email: body.email,
        password_hash: await hashNewPassword(body.password),
      })
      return {}
    },
    "POST /auth/magic-link": async ({ db, standIn }, { request, body }) => {
      await mailLink(db, clientIp(request), {
        purpose: "sign_in",
        email: body.email,
      })
      standIn?.rememberLinkRequest(body.email)
      return {}
    },
    "POST /auth/magic/inspect": async (services, { body }) => ({
      email: await addressOfLink(services, body.token),
    }),
    "POST /auth/magic/verify": async (services, { request, body }) =>
      replaceSession(
        services.db,
        request,
        await signInWithLink(services, clientIp(request), body)
      ),
    "POST /auth/login": async ({ db }, { request, body }) =>
      replaceSession(
        db,
        request,
        await signInWithPassword(db, clientIp(request), body)
      ),
  },
}

/** A device that signs in again forgets its old token, which must not live on. */
async function replaceSession(
  db: Connection,
  request: Request,
  next: Session
): Promise<Session> {
  await endSession(db, tokenOf(request))
  return next
}
