import type {
  Config,
  Credentials,
  Me,
  Session,
  VerifyLinkInput,
} from "@skilled-people/shared"
import { useQuery } from "@tanstack/react-query"
import { use } from "react"
import { get, post, send } from "@/lib/api/client"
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

const MAIL_ROUTES = {
  "sign-in": "/auth/magic-link",
  confirm: "/auth/signup",
  address: "/me/addresses",
}

export function useServerConfig(): Config | undefined {
  return useQuery({
    queryKey: ["config"],
    queryFn: () => get<Config>("/config"),
  }).data
}

export function signIn(credentials: Credentials): Promise<void> {
  return startSession(post<Session>("/auth/login", credentials))
}

async function belongsTo(token: string, memberId: string): Promise<boolean> {
  // The link is spent by now, so a failure here must not fail the sign-in.
  const me = await send<Me>({ url: "/me" }, token).catch(() => null)
  return me?.id === memberId
}

/** A link may be opened while someone is signed in, as it is to change a password. */
export function useSignInByLink(): (link: VerifyLinkInput) => Promise<void> {
  const member = use(MeContext)
  return async link => {
    const grant = post<Session>("/auth/magic/verify", link).then(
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

export async function requestMail(request: MailRequest): Promise<void> {
  const { kind, ...body } = request
  await post(MAIL_ROUTES[kind], body)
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
    Promise.allSettled([
      send({ method: "POST", url: "/auth/logout", timeout: 3000 }),
    ])
  )
}

export function deleteAccount(): Promise<void> {
  return signOutAfter(() => send({ method: "DELETE", url: "/me" }))
}
