import { expect } from "@playwright/test"
import { NOTE, test } from "./people"

const zoneOf = async member => (await member.api("GET", "/me")).time_zone

test("two devices in different zones leave the account's alone, and today is a date on both", async ({
  pair: { lena, maya },
  phoneFor,
}) => {
  // These two never share a date.
  const ahead = await phoneFor(lena, { timezoneId: "Pacific/Kiritimati" })
  const behind = await phoneFor(lena, { timezoneId: "Pacific/Pago_Pago" })
  await ahead.open("")
  await ahead.saved("reported-zone")
  await behind.open("")
  await expect.poll(() => zoneOf(lena)).toBe("Pacific/Pago_Pago")

  await ahead.open(`users/${maya.id}/thank`)
  await ahead.type("Your note", NOTE)
  await ahead.tap("Send thank-you note")
  await ahead.see("You thanked Maya")
  expect(await zoneOf(lena)).toBe("Pacific/Pago_Pago")

  await ahead.open("settings")
  await ahead.see("Pago Pago time")
  await ahead.tap("Switch to Kiritimati time")
  await expect.poll(() => zoneOf(lena)).toBe("Pacific/Kiritimati")
})
