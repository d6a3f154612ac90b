// A browser has no keychain.
export { default as tokenStore } from "@react-native-async-storage/async-storage"
