import { expect } from "@playwright/test"
import { NOTE, test } from "./people"

const spoken = ({ page }) => page.getByRole("log")

/** Presses Tab until the control has the focus, and checks that this shows. */
async function tabTo({ page, control }, name, role?, key = "Tab") {
  const target = control(name, role)
  await expect(target).toBeEnabled()
  const hasFocus = () => target.evaluate(node => node.matches(":focus"))
  for (let presses = 0; presses < 25 && !(await hasFocus()); presses++) {
    await page.keyboard.press(key)
  }
  await expect(target).toBeFocused()
  await expect(target).toBeInViewport()
  await expect(target).toHaveCSS("outline-style", "solid")
}

async function enter(phone, name, role?) {
  await tabTo(phone, name, role)
  await phone.page.keyboard.press("Enter")
}

async function expectArrival(phone, heading) {
  await expect(phone.control(heading, "heading")).toBeFocused()
}

function bringForward(server, helper) {
  server.sql(
    `update meetings set scheduled_at = now() - interval '1 hour' where helper_id = '${helper.id}'`
  )
}

test("the core job works by keyboard alone, and its turns are spoken", async ({
  server,
  pair: { lena, maya },
}) => {
  await lena.open(`users/${maya.id}`)
  await expectArrival(lena, "Maya Okafor")
  await enter(lena, "Request meeting")
  await expectArrival(lena, "Request meeting")
  await tabTo(lena, "Online", "radio")
  await lena.page.keyboard.press("ArrowRight")
  await expect(lena.control("Phone", "radio")).toBeChecked()
  await enter(lena, "Add a time")
  await enter(lena, "Send request")
  await expect(lena.page.getByRole("alert")).toHaveText("Fill this in.")
  await expect(lena.control("Message", "textbox")).toBeFocused()
  await lena.page.keyboard.type("Could we talk?")
  await enter(lena, "Send request")
  await expectArrival(lena, "Waiting for Maya")

  await maya.open("")
  await expectArrival(maya, "Feed")
  await tabTo(maya, /^Meetings/, "tab", "Shift+Tab")
  await maya.page.keyboard.press("Enter")
  await enter(maya, /^Lena Brandt/)
  await expectArrival(maya, "Lena asks for your help")

  await enter(maya, "Meeting options")
  await expect(maya.control("View profile")).toBeFocused()
  await maya.page.keyboard.press("Shift+Tab")
  await expect(maya.page.getByRole("dialog").locator(":focus")).toHaveCount(1)
  await maya.page.keyboard.press("Escape")
  await expect(maya.control("Meeting options")).toBeFocused()

  await tabTo(maya, /10:00/, "radio")
  await maya.page.keyboard.press("Space")
  await enter(maya, "Accept")
  await expectArrival(maya, "You are meeting Lena")
  await expect(spoken(lena)).toContainText("You are meeting Maya")
  await tabTo(maya, "Back", "button", "Shift+Tab")
  await maya.page.keyboard.press("Enter")
  await expect(maya.control(/^Lena Brandt/)).toBeFocused()

  bringForward(server, maya)
  await lena.page.reload()
  await enter(lena, "Mark done")
  await expectArrival(lena, "Thank Maya")
  await tabTo(lena, "Your note", "textbox")
  await lena.page.keyboard.insertText(NOTE)
  for (let skill = 0; skill < 4; skill++) {
    await lena.page.keyboard.press("Tab")
    await lena.page.keyboard.press("Space")
  }
  await expect(lena.page.getByRole("alert")).toContainText("up to 3 skills")
  await enter(lena, "Send thank-you note")
  await expectArrival(lena, "Thank-you note")
  await expect(spoken(lena)).toContainText("You thanked Maya")
  expect((await maya.api("GET", "/me")).points).toBe(10)
})

test("Enter sends a message, which is spoken to the other person", async ({
  pair: { lena, maya, requested },
}) => {
  const { id } = await requested()
  for (const phone of [maya, lena]) {
    await phone.open(`meetings/${id}`)
    await expect(phone.control("Send message")).toBeEnabled()
  }
  const box = lena.control("Message", "textbox")
  await box.fill("One")
  await box.dispatchEvent("keydown", { key: "Enter", isComposing: true })
  await box.dispatchEvent("keydown", { key: "Enter", keyCode: 229 })
  await box.press("Shift+Enter")
  await box.pressSequentially("two")
  await expect(box).toHaveValue("One\ntwo")
  await box.press("Enter")

  await expect(spoken(maya)).toContainText("Lena: One two")
  await expect(box).toHaveValue("")
  await expect(box).toBeFocused()
})

test("pressing the open tab refreshes it, and new rows are read first", async ({
  pair: { lena, maya },
}) => {
  await maya.api("POST", "/queries", { title: "Who has sailed alone?" })
  await lena.open("")
  await lena.see("Who has sailed alone?")
  await maya.api("POST", "/queries", { title: "Who keeps bees?" })
  await lena.tap("Feed", "tab")
  await expect(
    lena.page.getByRole("button", { name: /is asking/ }).first()
  ).toContainText("Who keeps bees?")
})

/** Text that is cut off at its own edge, or at the window's. */
function clippedText() {
  return [...document.querySelectorAll("#root [dir=auto]")]
    .filter(node => node.checkVisibility({ visibilityProperty: true }))
    .filter(
      node =>
        node.scrollWidth > node.clientWidth + 1 ||
        node.getBoundingClientRect().right > innerWidth + 1
    )
    .map(node => node.textContent)
}

test("the core job works at 200% text on a small phone", async ({
  server,
  pair: { lena, maya },
}) => {
  for (const { page } of [lena, maya]) {
    await page.setViewportSize({ width: 320, height: 640 })
    const browser = await page.context().newCDPSession(page)
    await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } })
  }
  async function tap({ page, control }, name, role?) {
    await expect(page.getByRole("heading", { level: 1 })).toHaveCSS(
      "font-size",
      "34px"
    )
    await control(name, role).scrollIntoViewIfNeeded()
    await expect(control(name, role)).toBeInViewport({ ratio: 0.95 })
    expect(await page.evaluate(clippedText)).toEqual([])
    await control(name, role).click()
  }

  // Meetings reopens where it was left, until there is news elsewhere.
  await maya.open("meetings?segment=introductions")
  await maya.tap("Feed", "tab")
  await maya.tap("Meetings", "tab")
  await maya.see("No introductions yet.")
  await maya.tap("Feed", "tab")

  await lena.open(`users/${maya.id}`)
  await tap(lena, "Request meeting")
  await tap(lena, "Add a time")
  await lena.type("Message", "Could we talk?")
  await lena.type("Time 1", "2020-01-01T10:00")
  await lena.control("Message", "textbox").focus()
  await lena.tap("Send request")
  await expect(lena.page.getByRole("alert")).toBeInViewport()
  await lena.tap("Remove Time 1")
  await tap(lena, "Send request")
  await lena.see("Waiting for Maya")

  await tap(maya, "Meetings, 1 new", "tab")
  await tap(maya, /^Lena Brandt/)
  await expect(maya.text("Could we talk?")).toBeInViewport({ ratio: 0.9 })
  await expect(maya.control("Accept")).toBeInViewport({ ratio: 1 })
  await tap(maya, /10:00/, "radio")
  await tap(maya, "Accept")
  await maya.see("You are meeting Lena")

  bringForward(server, maya)
  await lena.open("meetings?segment=outgoing")
  await tap(lena, /^Maya Okafor/)
  await expect(lena.control("Mark done")).toBeInViewport({ ratio: 1 })
  await tap(lena, "Mark done")
  await lena.type("Your note", NOTE)
  await tap(lena, "Send thank-you note")
  await tap(lena, "Done")
  expect((await maya.api("GET", "/me")).points).toBe(10)
})
