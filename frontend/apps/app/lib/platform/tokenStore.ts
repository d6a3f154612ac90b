import * as SecureStore from "expo-secure-store"

// By default iOS would copy the token, through a backup, to another phone.
const KEPT_HERE = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
}

export const tokenStore = {
  getItem: SecureStore.getItemAsync,
  setItem: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, KEPT_HERE),
  removeItem: SecureStore.deleteItemAsync,
}
