import { toastAtom } from "@/lib/feedback/toast"
import { rememberLink, postponeLastLink } from "@/lib/links/pendingPath"
import { newId } from "@/lib/newId"
import { tokenStore } from "@/lib/platform/tokenStore"
import { store } from "@/lib/store"
import { carryDraftsTo, loadDrafts } from "./drafts"
import {
  awaitedMailAtom,
  currentSession,
  savedSessionSchema,
  signInStateAtom,
  type Ending,
  type SavedSession,
} from "./state"
import { clearStorageExcept } from "./storage"

const SESSION_KEY = "session"

async function readSavedSession(): Promise<SavedSession | null> {
  try {
    const saved = await tokenStore.getItem(SESSION_KEY)
    return saved ? savedSessionSchema.parse(JSON.parse(saved)) : null
  } catch {
    // A phone restored from a backup holds a token that it cannot decrypt.
    return null
  }
}

let signInAgain: (() => Promise<void>) | undefined

function enter(
  session: SavedSession | null,
  fromLaunch: boolean,
  ending?: Ending
): void {
  signInAgain = undefined
  store.set(awaitedMailAtom, null)
  store.set(toastAtom, null)
  store.set(signInStateAtom, { session, fromLaunch, ending })
}

export async function restoreSession(): Promise<void> {
  const session = await readSavedSession()
  await loadDrafts(session)
  enter(session, true)
}

type Grant = {
  token: string
  /** The member who is signed in here has signed in again. */
  sameMember?: boolean
}

async function switchSession({ token, sameMember }: Grant): Promise<void> {
  const session = { token, storageId: newId() }
  if (!sameMember) await loadDrafts(session)
  rememberLink(null)
  enter(session, false)
  // If the keychain refuses, the member is still signed in until the app closes.
  const stored = tokenStore.setItem(
    SESSION_KEY,
    JSON.stringify(savedSessionSchema.encode(session))
  )
  if (sameMember) carryDraftsTo(session)
  await Promise.allSettled([stored, clearStorageExcept(session)])
}

/** Does nothing if a newer session has taken this token's place. */
async function dropSession(
  token: string,
  ending: Ending,
  lapsed = false
): Promise<void> {
  const saved = await readSavedSession()
  if (currentSession()?.token !== token) return

  // Another browser tab may have signed in since this one did.
  const successor = saved?.token === token ? null : saved
  await loadDrafts(successor)
  enter(successor, false, ending)
  if (lapsed) postponeLastLink()
  await Promise.allSettled([
    successor ?? tokenStore.removeItem(SESSION_KEY),
    clearStorageExcept(successor),
  ])
}

let ownChange: Promise<void> | undefined

export function startSession(grant: Promise<Grant>): Promise<void> {
  ownChange = grant.then(switchSession)
  return ownChange
}

/** Ends the session at the member's wish, unless `tellServer` fails. */
export async function leaveSession(
  ending: Ending,
  tellServer: (token: string) => Promise<unknown>
): Promise<void> {
  const token = currentSession()?.token
  if (!token) return
  // Whoever signs in next is not to land where this member's link led.
  rememberLink(null)
  ownChange = tellServer(token).then(() => dropSession(token, ending))
  await ownChange
}

/** Should the server end this session, `signIn` is tried once before the device is wiped. */
export function onceSessionEnds(signIn: () => Promise<void>): void {
  signInAgain = signIn
}

/**
 * For a session that the server says is over.
 * `lapsed` means that it had ended earlier, unknown to this device.
 */
export async function endSession(token: string, lapsed = false): Promise<void> {
  // When this device is the cause, the news can outrun the answer to its call.
  await Promise.allSettled([ownChange])
  if (currentSession()?.token !== token) return

  const signingIn = signInAgain?.()
  signInAgain = undefined
  await Promise.allSettled([signingIn, ownChange])
  await dropSession(token, "elsewhere", lapsed)
}
