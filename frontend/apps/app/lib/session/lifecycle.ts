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

function enter(session: SavedSession | null, fromLaunch: boolean): void {
  store.set(awaitedMailAtom, null)
  store.set(toastAtom, null)
  store.set(signInStateAtom, { session, fromLaunch })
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

let signingIn: Promise<void> | undefined

export function startSession(grant: Promise<Grant>): Promise<void> {
  signingIn = grant.then(switchSession)
  return signingIn
}

/**
 * Does nothing if a newer session has taken this token's place.
 * `lapsed` means that it had ended earlier, unknown to this device.
 */
export async function endSession(token: string, lapsed = false): Promise<void> {
  // A new password ends the old session before the new one has arrived.
  await Promise.allSettled([signingIn])
  const saved = await readSavedSession()
  if (currentSession()?.token !== token) return

  // Another browser tab may have signed in since this one did.
  const successor = saved?.token === token ? null : saved
  await loadDrafts(successor)
  enter(successor, false)
  if (lapsed) postponeLastLink()
  await Promise.allSettled([
    successor ?? tokenStore.removeItem(SESSION_KEY),
    clearStorageExcept(successor),
  ])
}
