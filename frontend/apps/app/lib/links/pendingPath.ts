import AsyncStorage from "@react-native-async-storage/async-storage"
import { getLinkingURL } from "expo-linking"
import { atom } from "jotai"
import { Linking } from "react-native"
import { store } from "@/lib/store"
import { APP_SCHEME } from "./appScheme"

const KEY = "pending-path"
const OWN_LINK = new RegExp(`^(?:${APP_SCHEME}|https?://[^/]+/app/)(.+)`)
/** Longer than a request may take. */
const JUST_OPENED_MS = 15_000

/** Where a link pointed that was opened before sign-in. */
export const pendingPathAtom = atom<string | null>(null)

let lastLink: { path: string; openedAt: number } | null = null

/** Stored as well, since the sign-in link may open in a new tab or after a restart. */
export function setPendingPath(path: string | null): void {
  store.set(pendingPathAtom, path)
  void Promise.allSettled([
    path ? AsyncStorage.setItem(KEY, path) : AsyncStorage.removeItem(KEY),
  ])
}

export function rememberLink(url: string | null): void {
  const path = url?.match(OWN_LINK)?.[1]
  lastLink = path ? { path, openedAt: Date.now() } : null
}

Linking.addEventListener("url", ({ url }) => rememberLink(url))

export async function restorePendingPath(): Promise<void> {
  rememberLink(getLinkingURL())
  store.set(pendingPathAtom, await AsyncStorage.getItem(KEY).catch(() => null))
}

/** For a link that was opened in a session which turns out to have ended. */
export function postponeLastLink(): void {
  if (lastLink && Date.now() - lastLink.openedAt < JUST_OPENED_MS) {
    setPendingPath(lastLink.path)
  }
}
