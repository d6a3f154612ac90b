import {
  addressInputSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  verifyLinkSchema,
} from "@skilled-people/shared"
import { type AnyElysia, Elysia } from "elysia"
import { clientIp } from "../http/read-request"
import { nothing } from "../http/schemas"
import type { Services } from "../services"
import { countAttempt } from "./attempts"
import { signInWithLink } from "./link-sign-in"
import { mailLink } from "./links"
import { signInWithPassword } from "./password-sign-in"
import { hashNewPassword } from "./passwords"
import { replaceSession } from "./replace-session"
import { endSession } from "./sessions"
import { signedIn } from "./signed-in"

export function authRoutes(services: Services): AnyElysia {
  const { db, standIn } = services

  const signOut = signedIn(db, "Accounts").post(
    "/auth/logout",
    async ({ viewer }) => {
      await endSession(db, viewer.sessionId)
      return {}
    },
    { response: nothing, detail: { summary: "End this session" } }
  )

  // Signing out is mounted first, outside the limit: it must never be refused.
  return new Elysia({ detail: { tags: ["Accounts"] } })
    .use(signOut)
    .derive(async ({ request }) => {
      const ip = clientIp(request)
      await countAttempt(db, "auth_calls", { subject: ip })
      return { ip }
    })
    .post(
      "/auth/signup",
      async ({ ip, body }) => {
        const password_hash = await hashNewPassword(body.password)
        await mailLink(db, ip, {
          purpose: "sign_up",
          email: body.email,
          password_hash,
        })
        return {}
      },
      {
        body: signUpSchema,
        response: nothing,
        detail: {
          summary: "Mail a link that signs up, or sets a new password",
        },
      }
    )
    .post(
      "/auth/magic-link",
      async ({ ip, body }) => {
        await mailLink(db, ip, { purpose: "sign_in", email: body.email })
        standIn?.rememberLinkRequest(body.email)
        return {}
      },
      {
        body: addressInputSchema,
        response: nothing,
        detail: { summary: "Mail a sign-in link" },
      }
    )
    .post(
      "/auth/magic/verify",
      async ({ ip, body, request }) =>
        replaceSession(db, request, await signInWithLink(services, ip, body)),
      {
        body: verifyLinkSchema,
        response: sessionSchema,
        detail: { summary: "Exchange a link's token for a session" },
      }
    )
    .post(
      "/auth/login",
      async ({ ip, body, request }) =>
        replaceSession(db, request, await signInWithPassword(db, ip, body)),
      {
        body: signInSchema,
        response: sessionSchema,
        detail: { summary: "Sign in with a password" },
      }
    )
}
