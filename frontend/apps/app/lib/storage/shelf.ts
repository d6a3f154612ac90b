import AsyncStorage from "@react-native-async-storage/async-storage"
import { currentSession, type SavedSession } from "@/lib/auth/state"

const PREFIX = "shelf/"

type Shelf = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

/** One session's storage. It takes no more writes once that session has ended. */
export function shelfOf({ shelf }: SavedSession): Shelf {
  const place = (key: string): string => `${PREFIX}${shelf}/${key}`
  return {
    getItem: key => AsyncStorage.getItem(place(key)),
    removeItem: key => AsyncStorage.removeItem(place(key)),
    async setItem(key, value): Promise<void> {
      if (currentSession()?.shelf !== shelf) return
      await AsyncStorage.setItem(place(key), value)
    },
  }
}

export async function emptyShelvesExcept(
  kept: SavedSession | null
): Promise<void> {
  const keys = await AsyncStorage.getAllKeys()
  const doomed = keys.filter(
    key => key.startsWith(PREFIX) && !(kept && key.includes(kept.shelf))
  )
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed)
}
