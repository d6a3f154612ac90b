import { expect } from "@playwright/test"
import { requestTo, test } from "./people"
import { networkOf } from "./phone"

const MESSAGE = "Could we talk about my first offer?"

/** On that day of every year, New York's clocks have changed and Berlin's have not. */
function next16March() {
  const year = new Date().getUTCFullYear()
  const passed = Date.parse(`${year}-03-16T13:00Z`) < Date.now()
  return `${passed ? year + 1 : year}-03-16`
}

test("a time across a clock change is proposed, accepted and moved, live on both screens", async ({
  newGroup,
  newAccount,
  phoneFor,
}) => {
  const domain = newGroup()
  const lena = await phoneFor(await newAccount("Lena Brandt", domain), {
    timezoneId: "America/New_York",
  })
  const maya = await phoneFor(await newAccount("Maya Okafor", domain), {
    timezoneId: "Europe/Berlin",
  })
  await maya.open("meetings")
  await expect
    .poll(async () => (await maya.api("GET", "/me")).time_zone)
    .toBe("Europe/Berlin")

  await lena.open(`users/${maya.id}/request`)
  await lena.type("Time 1", `${next16March()}T09:00`)
  await lena.see("14:00 for Maya")
  await lena.type("Message", MESSAGE)
  await lena.tap("Send request")

  await expect(maya.control("Meetings, 1 new", "tab")).toBeVisible()
  await maya.tap(/Lena Brandt/)
  await maya.see(/16 Mar.*14:00/)
  await maya.see("09:00 for Lena")
  await maya.tap("Accept")
  await lena.see("You are meeting Maya")
  expect((await maya.api("GET", "/meetings?box=incoming")).items).toMatchObject(
    [{ scheduled_at: `${next16March()}T13:00:00.000Z` }]
  )

  await lena.tap("Add a link")
  await lena.tap("In person", "radio")
  await lena.type("Place", "Café by the harbour")
  await lena.tap("Save")
  await maya.see("Café by the harbour")
  await lena.see("You are meeting Maya")
  await maya.tap("Back")
  await expect(maya.control("Meetings", "tab")).toBeVisible()
})

test("a request whose answers are lost is made once, also after a restart", async ({
  pair: { lena, maya },
}) => {
  let sent = 0
  // Otherwise the form would learn of the first, and finish.
  await lena.page.route("**/receipts/*", route =>
    route.fulfill({ status: 404, json: { code: "not_found", message: "No." } })
  )
  await lena.page.route("**/meetings", async route => {
    const response = await route.fetch()
    await (++sent < 6 ? route.abort() : route.fulfill({ response }))
  })
  await lena.open(`users/${maya.id}/request`)
  await lena.type("Message", MESSAGE)
  for (let taps = 1; taps <= 5; taps++) {
    await lena.tap("Send request")
    await expect.poll(() => sent).toBe(taps)
    await lena.see("The server did not answer.")
    await lena.page.evaluate(() => dispatchEvent(new Event("online")))
  }
  await lena.page.reload()
  await lena.tap("Send request")
  await lena.see("Waiting for Maya")
  expect((await maya.api("GET", "/meetings?box=incoming")).items).toHaveLength(
    1
  )

  for (let more = 0; more < 9; more++) {
    await lena.api("POST", "/meetings", requestTo(maya))
  }
})

test("the day's eleventh request is refused, and stays in the form", async ({
  pair: { lena, maya, requested },
}) => {
  for (let count = 0; count < 10; count++) await requested()
  const time = `${next16March()}T09:00`
  await lena.open(`users/${maya.id}/request`)
  await lena.tap("Add a time")
  await lena.type("Time 2", time)
  await lena.type("Message", MESSAGE)
  await lena.tap("Send request")
  await lena.see("You have sent ten requests in a day.")
  await expect(lena.field("Message")).toHaveValue(MESSAGE)
  await expect(lena.field("Time 2")).toHaveValue(time)
})

test("a request that is answered after its screen was left moves no other screen", async ({
  pair: { lena, maya },
}) => {
  await lena.page.route("**/meetings", async route => {
    await lena.tap("Back")
    await lena.tap("Meetings", "tab")
    await route.continue()
  })
  await lena.open(`users/${maya.id}/request`)
  await lena.type("Message", MESSAGE)
  const answered = lena.page.waitForResponse("**/meetings")
  await lena.tap("Send request")
  await answered
  await lena.tap(/^Outgoing/, "tab")
  await lena.see("1 time proposed")
  expect(await lena.stored()).not.toContain(MESSAGE)
})

test("a request whose times pass loses its badge and its Accept, until it has new times", async ({
  server,
  pair: { lena, maya, requested },
}) => {
  const { id } = await requested()
  await maya.open("")
  await expect(maya.control("Meetings, 1 new", "tab")).toBeVisible()
  await maya.page.waitForLoadState("networkidle")
  // Time passes without any trigger, so no event tells the app.
  server.sql(`begin; set local session_replication_role = replica;
    update meetings set proposed_times = array[now() - interval '1 hour'] where id = '${id}'; commit`)
  await maya.tap(/^Meetings/, "tab")
  await maya.see("Times have passed")
  await expect(maya.control("Meetings", "tab")).toBeVisible()
  await maya.tap(/Lena Brandt/)
  await maya.see("The proposed times have passed")
  await expect(maya.control("Accept")).toHaveCount(0)

  await lena.open(`meetings/${id}`)
  await lena.tap("Propose new times")
  await lena.tap("Send new times")
  await lena.see("Waiting for Maya")
  await maya.tap("Accept")
  await lena.see("You are meeting Maya")
})

test("messages sent while a socket is down appear once, in order", async ({
  pair: { lena, maya, requested },
}) => {
  const { id } = await requested()
  const network = await networkOf(lena)
  await lena.open(`meetings/${id}`)
  await maya.open(`meetings/${id}`)
  await expect(lena.control("Send message")).toBeEnabled()
  await network.dropSockets()
  await lena.see("Reconnecting")

  for (const line of ["line 1", "line 2"]) {
    await maya.type("Message", line)
    await maya.tap("Send message")
    await expect(maya.field("Message")).toHaveValue("")
  }
  network.restore()
  await lena.type("Message", "line 3")
  await lena.tap("Send message")
  await expect(lena.field("Message")).toHaveValue("")
  for (const { text } of [lena, maya]) {
    await expect(text(/^line \d$/)).toHaveText(["line 1", "line 2", "line 3"])
  }
  await expect(lena.text("Reconnecting")).toHaveCount(0)
})
