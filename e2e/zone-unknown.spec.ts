import { expect } from "@playwright/test"
import { test } from "./people"

// Chromium cannot emulate this zone, so this file starts one of its own.
test.use({
  timezoneId: "",
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, env: { ...process.env, TZ: "Etc/Unknown" } }),
    { scope: "worker" },
  ],
})

const zoneOf = async member => (await member.api("GET", "/me")).time_zone

test("a device with no known zone shows and takes times in the account's, or in UTC, and names it", async ({
  pair: { lena, maya, requested },
}) => {
  const { id, proposed_times } = await requested()
  await lena.open(`meetings/${id}`)
  await lena.see(`${proposed_times[0].slice(11, 16)} (UTC)`)
  expect(await zoneOf(lena)).toBeNull()

  // The next start then draws from the cache, which has no zone.
  await lena.saved(proposed_times[0])
  await lena.api("PATCH", "/me", { time_zone: "Asia/Tokyo" })
  const day = proposed_times[1].slice(0, 10)
  await lena.open(`meetings/${id}/times`)
  await lena.see("Tokyo time")
  await lena.type("Time 1", `${day}T18:00`)
  await lena.tap("Send new times")
  await expect
    .poll(async () => (await maya.api("GET", `/meetings/${id}`)).proposed_times)
    .toContain(`${day}T09:00:00.000Z`)
  await lena.open(`meetings/${id}`)
  await lena.see("18:00 (Tokyo time)")
  expect(await zoneOf(lena)).toBe("Asia/Tokyo")
})
