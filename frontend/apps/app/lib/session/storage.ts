import AsyncStorage from "@react-native-async-storage/async-storage"
import { currentSession, type SavedSession } from "./state"

/** Installed apps hold their drafts under this prefix, so it cannot change. */
const PREFIX = "shelf/"

type SessionStorage = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
  /** The items whose keys begin with `folder`, by the rest of their keys. */
  readFolder(folder: string): Promise<[key: string, value: string][]>
}

/** One session's storage. It takes no more writes once that session has ended. */
export function storageOf({ storageId }: SavedSession): SessionStorage {
  const place = (key: string): string => `${PREFIX}${storageId}/${key}`
  return {
    getItem: key => AsyncStorage.getItem(place(key)),
    removeItem: key => AsyncStorage.removeItem(place(key)),
    async setItem(key, value): Promise<void> {
      if (currentSession()?.storageId !== storageId) return
      await AsyncStorage.setItem(place(key), value)
    },
    async readFolder(folder): Promise<[string, string][]> {
      const start = place(folder)
      const keys = await AsyncStorage.getAllKeys()
      const items = await AsyncStorage.multiGet(
        keys.filter(key => key.startsWith(start))
      )
      return items.flatMap(([key, value]) =>
        value === null ? [] : [[key.slice(start.length), value]]
      )
    },
  }
}

export async function clearStorageExcept(
  kept: SavedSession | null
): Promise<void> {
  const keys = await AsyncStorage.getAllKeys()
  const obsolete = keys.filter(
    key => key.startsWith(PREFIX) && !(kept && key.includes(kept.storageId))
  )
  if (obsolete.length > 0) await AsyncStorage.multiRemove(obsolete)
}
