// Date tests name their own zones; this is the viewer's.
process.env.TZ = "America/New_York"

const projects = ["ios", "android"].map(platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@gorhom|standard-navigation|react-error-boundary))",
  ],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/stylesheet.ts",
    "^@/(.*)$": "<rootDir>/$1",
    // Jest has no XMLHttpRequest, and does not read the icons' .mjs files.
    "^axios$": require.resolve("axios"),
    "^lucide-react-native/icons/(.*)$": `${require.resolve("lucide-react-native").replace(/[^\\/]+$/, "")}icons/$1.js`,
  },
}))

module.exports = {
  projects,
  globalSetup: "./test/buildServer.js",
  testTimeout: 120_000,
  maxWorkers: 2,
}
