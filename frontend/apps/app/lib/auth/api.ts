import type {
  Config,
  Credentials,
  VerifyLinkInput,
} from "@skilled-people/shared"
import { useQuery } from "@tanstack/react-query"
import { use } from "react"
import { call } from "@/lib/api/client"
import { detailOptions } from "@/lib/cache/options"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { rememberLink } from "@/lib/links/pendingPath"
import { endSession, startSession } from "@/lib/session/lifecycle"
import {
  awaitedMailAtom,
  currentSession,
  type MailRequest,
} from "@/lib/session/state"
import { store } from "@/lib/store"
import { MeContext } from "@/lib/users/me"

export function useServerConfig(): Config | undefined {
  return useQuery(detailOptions("GET /config", {})).data
}

export function signIn(credentials: Credentials): Promise<void> {
  return startSession(call("POST /auth/login", { body: credentials }))
}

async function belongsTo(token: string, memberId: string): Promise<boolean> {
  // The link is spent by now, so a failure here must not fail the sign-in.
  const me = await call("GET /me", { token }).catch(() => null)
  return me?.id === memberId
}

/** A link may be opened while someone is signed in, as it is to change a password. */
export function useSignInByLink(): (link: VerifyLinkInput) => Promise<void> {
  const member = use(MeContext)
  return async link => {
    const grant = call("POST /auth/magic/verify", { body: link }).then(
      async ({ token }) => ({
        token,
        sameMember: member !== null && (await belongsTo(token, member.id)),
      })
    )
    await startSession(grant)
    const { sameMember } = await grant
    if (sameMember && link.password) showToast(t("link.passwordSet"))
  }
}

function sendMail(request: MailRequest): Promise<unknown> {
  const { email } = request
  switch (request.kind) {
    case "sign-in":
      return call("POST /auth/magic-link", { body: { email } })
    case "address":
      return call("POST /me/addresses", { body: { email } })
    case "confirm":
      return call("POST /auth/signup", {
        body: { email, password: request.password },
      })
  }
}

export async function requestMail(request: MailRequest): Promise<void> {
  await sendMail(request)
  store.set(awaitedMailAtom, request)
}

async function signOutAfter(tellServer: () => Promise<unknown>): Promise<void> {
  const session = currentSession()
  // Whoever signs in next is not to land where this member's link led.
  rememberLink(null)
  await tellServer()
  if (session) await endSession(session.token)
}

/** The device is wiped even when the server cannot be told. */
export function signOut(): Promise<void> {
  return signOutAfter(() =>
    Promise.allSettled([call("POST /auth/logout", { timeout: 3000 })])
  )
}

export function deleteAccount(): Promise<void> {
  return signOutAfter(() => call("DELETE /me"))
}
