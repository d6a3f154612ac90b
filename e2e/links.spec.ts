import { expect } from "@playwright/test"
import { test, thank } from "./people"

const WIKI = "https://wiki.example/Anchoring_(negotiation)"
const WORDS = `Read ${WIKI}, see plan.example/q1 or call +1 202 555 0143.`
const CALL = "https://call.example/j/81234567890?pwd=made.up"
const INVITATION = [
  "Maya Okafor is inviting you to a scheduled call.",
  "Need help? https://call.example/help",
  `\nJoin the call\n${CALL}\n`,
  "Meeting ID: 812 3456 7890\nPasscode: 123456\n\nDial by your location",
  ...Array.from(
    { length: 14 },
    (_, n) => `+1 202 555 01${10 + n} US (Washington)`
  ),
].join("\n")

async function expectLinks(within, count = 1) {
  for (const url of [WIKI, "https://plan.example/q1", "tel:+12025550143"]) {
    await expect(within.locator(`a[href="${url}"]:visible`)).toHaveCount(count)
  }
}

test("links are tappable wherever members' words show", async ({
  pair: { domain, lena, maya },
  newAccount,
}) => {
  const daniel = await newAccount("Daniel Kovács", domain)
  await thank(lena, maya, WORDS)
  const query = await maya.api("POST", "/queries", {
    title: "Who knows anchoring?",
    body: WORDS,
  })
  await lena.api("POST", `/queries/${query.id}/offers`, { message: WORDS })
  await daniel.api("POST", "/intros", {
    receiver_id: lena.id,
    helper_id: maya.id,
    message: WORDS,
  })

  await maya.open("notes")
  await expectLinks(maya.page)
  await maya.page.context().route(WIKI, route => route.fulfill({ body: "" }))
  const opened = maya.page.context().waitForEvent("page")
  await maya.tap(WIKI, "link")
  await expect(await opened).toHaveURL(WIKI)
  await expect(maya.page).toHaveURL(/\/notes/)

  await daniel.api("PUT", "/users/me", {
    name: "Daniel Kovács",
    headline: WORDS,
    skills: ["hiring"],
  })
  await maya.open(`users/${daniel.id}`)
  await expectLinks(maya.page)
  await maya.open(`queries/${query.id}`)
  await expectLinks(maya.page, 2)
  await maya.open("meetings?segment=introductions")
  await expectLinks(maya.page)
  await maya.tap(/Introduced by Daniel/)
  await maya.type("Message", WORDS)
  await expectLinks(maya.text("introduced you"))
  await maya.tap("Send message")
  await expectLinks(maya.control("Messages", "region"))
})

test("a pasted invitation is saved whole, and the banner shows the link to join", async ({
  pair: { lena, maya },
}) => {
  await lena.open(`users/${maya.id}`)
  await lena.tap("Request meeting")
  await lena.type("Link", INVITATION)
  await lena.type("Message", "Could we talk?")
  await lena.tap("Send request")

  await expect(lena.control(CALL, "link")).toBeInViewport()
  await expect(lena.text("Passcode")).toHaveCount(0)
  await lena.tap("Details")
  await lena.see("Passcode: 123456")
  await expect(lena.page.locator('a[href^="tel:"]:visible')).toHaveCount(14)
  await expect(lena.text("Could we talk?")).toBeInViewport()
  const { items } = await lena.api("GET", "/meetings?box=outgoing")
  expect(items[0].place_or_link).toBe(INVITATION)
})
