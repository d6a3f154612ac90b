import { expect } from "@playwright/test"
import { NOTE, requestTo, test, thank } from "./people"
import { networkOf } from "./phone"

test("after a cold start offline, every list shows and every write waits for the server", async ({
  pair: { domain, lena, maya },
  newAccount,
}) => {
  const daniel = await newAccount("Daniel Kovács", domain)
  await thank(lena, maya)
  await lena.api("POST", "/queries", { title: "Who knows sailing?", tags: [] })
  await maya.api("POST", "/meetings", requestTo(lena))
  await lena.api("POST", "/intros", {
    receiver_id: daniel.id,
    helper_id: maya.id,
    message: "You two should talk.",
  })

  /** Walks through the lists, and calls `check` with the writes of each. */
  async function tour(check) {
    async function visit(name, role, shown, writes = []) {
      await lena.tap(name, role)
      await lena.see(shown)
      await check(writes.map(write => lena.control(...[write].flat())))
    }
    await lena.open("")
    await visit("Feed", "tab", NOTE, ["New query"])
    await visit("Search", "tab", "Maya Okafor")
    await visit(/^Meetings/, "tab", "2 times proposed")
    await visit(/Maya Okafor/, "button", "half an hour", [
      "Accept",
      "Decline",
      "Send message",
    ])
    await lena.tap("Back")
    await visit(/^Outgoing/, "tab", "A past meeting")
    await visit(/^Introductions/, "tab", "You two should talk.")
    await visit("Profile", "tab", "No notes received yet.")
    await visit("Groups", "button", "3 members", ["Leave Harbor Labs"])
    await lena.tap("Back")
    await visit("My notes", "button", "No notes received yet.")
    await visit("Sent", "tab", NOTE, [["Hide from my profile", "switch"]])
    await lena.tap("Back")
    await visit("My queries", "button", "Who knows sailing?")
    await visit(/Who knows sailing/, "button", "No offers yet.", [
      "Close query",
    ])
  }

  const network = await networkOf(lena)
  await tour(async writes => {
    for (const write of writes) await expect(write).toBeEnabled()
  })
  await lena.saved('\\"offers\\"')
  await network.cut()
  await tour(async writes => {
    await lena.see("Offline")
    await lena.see("Reconnect to continue.")
    for (const write of writes) await expect(write).toBeDisabled()
  })

  await lena.tap("Back")
  await lena.tap("Back")
  await lena.tap("Thank a contact")
  await lena.type("Name", "Ruth Adler")
  await lena.type("E-mail address", "ruth@home.example")
  await lena.tap("Write the note")
  await lena.type("Your note", NOTE)
  await expect(lena.control("Send thank-you note")).toBeDisabled()
  await lena.tap("Back")
  await lena.tap("Back")
  await lena.tap("Search", "tab")
  await lena.type("Name, skill or city", "kovacs")
  await lena.see("This will load once you are back online.")

  network.restore()
  await lena.see("Daniel Kovács")
  await lena.tap("Feed", "tab")
  await expect(lena.control("New query")).toBeEnabled()
  await expect(lena.text("Offline")).toHaveCount(0)
})

test("the feed outlasts a failed refresh and three days offline", async ({
  newAccount,
  phoneFor,
}) => {
  const text = "Thank you for something worth three days."
  const lena = await phoneFor(await newAccount("Lena Brandt"))
  await thank(lena, await newAccount("Maya Okafor"), text)
  const network = await networkOf(lena)
  await lena.open("")
  await lena.saved(text)
  await lena.saved(lena.email)

  await lena.page.route(
    "**/feed*",
    route =>
      route.fulfill({
        status: 503,
        json: { code: "unavailable", message: "The database is resting." },
      }),
    { times: 1 }
  )
  await lena.open("")
  await lena.saved('\\"errorUpdateCount\\":1')

  await network.cut()
  await lena.page.clock.setSystemTime(Date.now() + 3 * 86_400_000)
  await lena.open("")
  await lena.see("Offline")
  await lena.see(text)
})

test("sign-in waits for the server, and comes back by itself", async ({
  newPhone,
}) => {
  const phone = await newPhone()
  const network = await networkOf(phone)
  await network.cut()
  await phone.open("")
  await phone.see("Reconnect to continue.")
  const ways = ["Sign in", "E-mail me a sign-in link"]
  for (const way of ways) await expect(phone.control(way)).toBeDisabled()
  network.restore()
  for (const way of ways) await expect(phone.control(way)).toBeEnabled()
})
