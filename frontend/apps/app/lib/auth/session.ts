import { toastAtom } from "@/lib/feedback/toast"
import { newId } from "@/lib/newId"
import { tokenStore } from "@/lib/platform/tokenStore"
import { loadDrafts } from "@/lib/storage/drafts"
import { emptyShelvesExcept } from "@/lib/storage/shelf"
import { store } from "@/lib/store"
import {
  awaitedMailAtom,
  currentSession,
  savedSessionSchema,
  signInStateAtom,
  type SavedSession,
} from "./state"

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

async function enter(
  session: SavedSession | null,
  fromLaunch: boolean
): Promise<void> {
  await loadDrafts(session)
  store.set(awaitedMailAtom, null)
  store.set(toastAtom, null)
  store.set(signInStateAtom, { session, fromLaunch })
}

export async function restoreSession(): Promise<void> {
  await enter(await readSavedSession(), true)
}

export async function startSession(token: string): Promise<void> {
  const session = { token, shelf: newId() }
  await enter(session, false)
  // If the keychain refuses, the member is still signed in until the app closes.
  await Promise.allSettled([
    tokenStore.setItem(SESSION_KEY, JSON.stringify(session)),
    emptyShelvesExcept(session),
  ])
}

/** Does nothing if a newer session has taken this token's place. */
export async function endSession(token: string): Promise<void> {
  const saved = await readSavedSession()
  if (currentSession()?.token !== token) return

  // Another browser tab may have signed in since this one did.
  const successor = saved?.token === token ? null : saved
  await enter(successor, false)
  await Promise.allSettled([
    successor ?? tokenStore.removeItem(SESSION_KEY),
    emptyShelvesExcept(successor),
  ])
}
