import AsyncStorage from "@react-native-async-storage/async-storage"
import { atom } from "jotai"
import { store } from "@/lib/store"

const KEY = "pending-path"

/** Where a link pointed that was opened before sign-in. */
export const pendingPathAtom = atom<string | null>(null)

/** Stored as well, since the sign-in link may open in a new tab or after a restart. */
export function setPendingPath(path: string | null): void {
  store.set(pendingPathAtom, path)
  void Promise.allSettled([
    path ? AsyncStorage.setItem(KEY, path) : AsyncStorage.removeItem(KEY),
  ])
}

export async function restorePendingPath(): Promise<void> {
  store.set(pendingPathAtom, await AsyncStorage.getItem(KEY).catch(() => null))
}
