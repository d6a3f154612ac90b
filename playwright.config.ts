import { defineConfig } from "@playwright/test"
import { findChromium } from "./scripts/lib/programs.js"

export default defineConfig({
  testDir: "e2e",
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 800 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ["--disable-quic"] },
  },
})
