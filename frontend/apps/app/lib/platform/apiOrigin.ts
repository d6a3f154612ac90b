import Constants from "expo-constants"

const devMachine = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "")

export const API_ORIGIN = new URL(
  process.env.EXPO_PUBLIC_API_URL || `http://${devMachine ?? "localhost"}:3000`
).origin
