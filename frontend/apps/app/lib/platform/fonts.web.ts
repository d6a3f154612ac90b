export const FONTS = {
  "Inter-Regular": require("@/assets/fonts/Inter-Regular.woff2"),
  "Inter-Medium": require("@/assets/fonts/Inter-Medium.woff2"),
  "Inter-SemiBold": require("@/assets/fonts/Inter-SemiBold.woff2"),
}
