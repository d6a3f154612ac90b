export const API_ORIGIN = new URL(
  process.env.EXPO_PUBLIC_API_URL || window.location.href
).origin
