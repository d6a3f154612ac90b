import type {
  Config,
  Credentials,
  Session,
  VerifyLinkInput,
} from "@skilled-people/shared"
import { useQuery } from "@tanstack/react-query"
import { get, post, send } from "@/lib/api/client"
import { store } from "@/lib/store"
import { endSession, startSession } from "./session"
import { awaitedMailAtom, currentSession, type MailRequest } from "./state"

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

export async function signIn(credentials: Credentials): Promise<void> {
  const { token } = await post<Session>("/auth/login", credentials)
  await startSession(token)
}

export async function signInByLink(link: VerifyLinkInput): Promise<void> {
  const { token } = await post<Session>("/auth/magic/verify", link)
  await startSession(token)
}

export async function requestMail(request: MailRequest): Promise<void> {
  const { kind, ...body } = request
  await post(MAIL_ROUTES[kind], body)
  store.set(awaitedMailAtom, request)
}

async function leaveAfter(farewell: () => Promise<unknown>): Promise<void> {
  const session = currentSession()
  await farewell()
  if (session) await endSession(session.token)
}

/** The device is wiped even when the server cannot be told. */
export function signOut(): Promise<void> {
  return leaveAfter(() =>
    Promise.allSettled([
      send({ method: "POST", url: "/auth/logout", timeout: 3000 }),
    ])
  )
}

export function deleteAccount(): Promise<void> {
  return leaveAfter(() => send({ method: "DELETE", url: "/me" }))
}
