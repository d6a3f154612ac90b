import { expect } from "@playwright/test"
import { NOTE, test, thank } from "./people"
import { networkOf } from "./phone"

test("a slow search lets go of its last results", async ({
  pair: { lena },
}) => {
  await lena.open("search")
  await lena.type("Name, skill or city", "maya")
  await lena.see("Maya Okafor")
  const held = []
  await lena.page.route(/q=nobody/, route => held.push(route))
  await lena.type("Name, skill or city", "nobody")
  await expect(lena.control("Loading", "progressbar")).toBeInViewport()
  await expect(lena.text("Maya Okafor")).toHaveCount(0)
  await expect(lena.text("Offline")).toHaveCount(0)

  await held[0].continue()
  await lena.see("No matches.")
})

test("a screen that cannot refresh says so at its top, and no other does", async ({
  pair: { lena, maya },
}) => {
  await thank(lena, maya)
  await lena.open("")
  await lena.see(NOTE)
  await lena.page.route("**/feed*", route =>
    route.fulfill({
      status: 503,
      json: { code: "unavailable", message: "The database is resting." },
    })
  )
  const warning = lena.text("Could not refresh.")
  await lena.tap("Feed", "tab")
  await expect(warning).toBeInViewport()
  await lena.see(NOTE)
  await lena.tap("Search", "tab")
  await expect(warning).toHaveCount(0)

  await lena.tap("Feed", "tab")
  await expect(lena.control("Try again")).toHaveAttribute("aria-busy", "false")
  await lena.page.unroute("**/feed*")
  await lena.tap("Try again")
  await expect(warning).toHaveCount(0)
})

test("offline, a meeting is as new as its row, and its composer opens", async ({
  pair: { lena, maya, justHeld },
}) => {
  const id = await justHeld()
  const network = await networkOf(lena)
  await lena.open(`meetings/${id}`)
  await lena.see("Did you meet Maya?")
  await lena.tap("Back")
  await maya.api("POST", `/meetings/${id}/done`, {})
  await lena.tap(/^Meetings/, "tab")
  await lena.tap(/^Outgoing/, "tab")
  await lena.see("Send thanks")

  await network.cut()
  await lena.tap(/Maya Okafor/)
  await lena.tap("Send thank-you note")
  await lena.type("Your note", NOTE)
  await lena.see("The full list of skills will load")

  network.restore()
  await lena.tap("coaching", "checkbox")
  await lena.tap("Send thank-you note")
  await lena.see("+10 points for Maya")
})

test("offline, a profile known from Search says that it lacks skills, and a deleted one is not saved", async ({
  newAccount,
  phoneFor,
}) => {
  const lena = await phoneFor(await newAccount("Lena Brandt"))
  const ines = await newAccount("Ines Quillfeather")
  const network = await networkOf(lena)
  await lena.open("search")
  await lena.type("Name, skill or city", "quillfeather")
  await lena.saved("quillfeather")
  await network.cut()
  await lena.tap(/Ines Quillfeather/)
  await lena.see("The full list of skills will load")
  network.restore()
  await lena.see("coaching")
  await expect(lena.text("The full list of skills")).toHaveCount(0)

  const profile = 'GET /users/:id\\"'
  await lena.saved(profile)
  await ines.api("DELETE", "/me")
  await lena.page.reload()
  await lena.see("That profile does not exist.")
  await expect.poll(lena.stored).not.toContain(profile)
})
