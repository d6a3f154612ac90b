import { useNavigation } from "@react-navigation/native"
import type {
  Config,
  Credentials,
  Session,
  VerifyLinkInput,
} from "@skilled-people/shared"
import { useQuery } from "@tanstack/react-query"
import { use } from "react"
import { call } from "@/lib/api/client"
import { isUnanswered } from "@/lib/api/errors"
import { detailOptions } from "@/lib/cache/options"
import { isConfirmed } from "@/lib/feedback/confirm"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { hasDrafts } from "@/lib/session/drafts"
import {
  leaveSession,
  onceSessionEnds,
  startSession,
} from "@/lib/session/lifecycle"
import { awaitedMailAtom, type MailRequest } from "@/lib/session/state"
import { store } from "@/lib/store"
import { MeContext } from "@/lib/users/me"
import { signOutOnServer } from "./owedSignOuts"

export function useServerConfig(): Config | undefined {
  return useQuery(detailOptions("GET /config", {})).data
}

export function signIn(credentials: Credentials): Promise<void> {
  return startSession(call("POST /auth/login", { body: credentials }))
}

function agreesToSwitch(from: string, to: string): Promise<boolean> {
  return isConfirmed({
    title: t("link.switchTitle"),
    body: t(hasDrafts() ? "link.switchWipes" : "link.switchBody", { from, to }),
    yes: t("link.switchYes"),
    no: t("settings.staySignedIn"),
  })
}

function renewSession(grant: Promise<Session>): Promise<void> {
  return startSession(grant.then(session => ({ ...session, sameMember: true })))
}

/** A new password ends this session too, and the next one may be lost with the answer. */
async function setOwnPassword(
  grant: Promise<Session>,
  body: Credentials
): Promise<void> {
  const tell = (): void => showToast(t("link.passwordSet"))
  const watched = grant.catch((error: unknown) => {
    if (isUnanswered(error)) {
      onceSessionEnds(() =>
        renewSession(call("POST /auth/login", { body })).then(tell)
      )
    }
    throw error
  })
  await renewSession(watched).then(tell)
}

/** A link may be opened while someone is signed in: theirs, to change a password, or another account's. */
export function useSignInByLink(): (link: VerifyLinkInput) => Promise<void> {
  const navigation = useNavigation()
  const member = use(MeContext)

  return async link => {
    const spend = (): Promise<Session> =>
      call("POST /auth/magic/verify", { body: link })
    if (!member) return startSession(spend())

    const { email } = await call("POST /auth/magic/inspect", {
      body: { token: link.token },
    })
    if (email !== member.email) {
      const agreed = await agreesToSwitch(member.email, email)
      return agreed ? startSession(spend()) : navigation.goBack()
    }
    const { password } = link
    return password
      ? setOwnPassword(spend(), { email, password })
      : renewSession(spend())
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

/** The device is wiped even when the server can only be told later. */
export function signOut(): Promise<void> {
  return leaveSession("signedOut", signOutOnServer)
}

export function deleteAccount(): Promise<void> {
  return leaveSession("deleted", () => call("DELETE /me"))
}
