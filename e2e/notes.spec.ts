import { expect } from "@playwright/test"
import { NOTE, test, thank } from "./people"

test("a note's draft outlasts a restart and another tab's drafts", async ({
  server,
  pair: { lena, justHeld },
}) => {
  const id = await justHeld()
  await lena.open(`meetings/${id}`)
  const other = await lena.follow(`${server.url}/app/queries/new`)
  await other.see("New query")
  await lena.tap("Mark done")
  await lena.type("Your note", NOTE)
  await lena.tap("hiring", "checkbox")
  await other.type("Title", "Something else")

  await lena.open(`meetings/${id}`)
  await lena.tap("Send thank-you note")
  await expect(lena.field("Your note")).toHaveValue(NOTE)
  await expect(lena.control("hiring", "checkbox")).toBeChecked()
})

test("Meetings opens on the meeting that waits, so thanking takes three taps", async ({
  pair: { lena, justHeld },
}) => {
  await lena.api("POST", `/meetings/${await justHeld()}/read`, {})
  await lena.open("")
  await lena.saved("scheduled_at")
  await lena.tap("Meetings", "tab")

  await lena.tap(/Maya Okafor/)
  await lena.tap("Mark done")
  await lena.type("Your note", NOTE)
  await lena.tap("Send thank-you note")
  await lena.see("+10 points for Maya")
})

test("a meeting's date reads the same in Honolulu and Auckland", async ({
  newAccount,
  phoneFor,
}) => {
  const maya = await newAccount("Maya Okafor")
  await thank(await newAccount("Lena Brandt"), maya)
  for (const timezoneId of ["Pacific/Honolulu", "Pacific/Auckland"]) {
    const reader = await phoneFor(maya, { timezoneId })
    await reader.open("notes")
    await reader.see("Met 1 Mar 2026")
  }
})

test("a contact's corrected address keeps the note, which a member claims by adding that address", async ({
  server,
  newAccount,
  phoneFor,
}) => {
  const lena = await phoneFor(await newAccount("Lena Brandt"))
  const ruth = await phoneFor(await newAccount("Ruth Adler"))
  await lena.open("notes/contact")
  await lena.type("Name", "Ruth Adler")
  await lena.type("E-mail address", "ruht@work.example")
  await lena.tap("Write the note")
  await lena.type("Your note", NOTE)
  await lena.tap("Back")
  await lena.type("E-mail address", "ruth@work.example")
  await lena.tap("Write the note")
  await expect(lena.field("Your note")).toHaveValue(NOTE)
  await lena.tap("Send thank-you note")
  await lena.see("Your note waits for Ruth")

  await ruth.page.goto(await server.mailedLink("invitation"))
  await ruth.tap("Continue")
  await ruth.see("This note was sent to another address.")
  await ruth.tap("Add an address")
  await ruth.type("E-mail address", "ruth@work.example")
  await ruth.tap("Send the link")
  await ruth.page.goto(await server.mailedLink("address"))
  await ruth.tap("Continue")
  await ruth.tap("Claim note and 10 points")
  await ruth.see("Lena Brandt thanked Ruth Adler")
  expect((await ruth.api("GET", "/me")).points).toBe(10)
})
