import { expect } from "@playwright/test"
import { PASSWORD, requestTo, test } from "./people"
import { networkOf } from "./phone"

const NEW_PASSWORD = "another made-up password"

test("a sign-up is refused until confirmed, then joins its domain's group", async ({
  server,
  newGroup,
  newPhone,
}) => {
  const domain = newGroup()
  const mia = await newPhone()
  await mia.open("")
  await mia.tap("Create an account")
  await mia.type("E-mail address", ` Mia.Roth@${domain.toUpperCase()} `)
  await mia.type("Password", PASSWORD)
  await mia.tap("Sign up")
  await server.mailedLink("confirm")
  await mia.see("Check your mail")

  await mia.open("")
  await mia.signIn(`mia.roth@${domain}`, "not her password")
  await mia.see("That address and password do not match.")
  await mia.signIn(`mia.roth@${domain}`)
  await mia.see("Not confirmed yet")
  await mia.tap("Resend the confirmation mail")
  await mia.type("Link from the mail", `${server.url}/app/invitation?token=x`)
  await mia.tap("Open link")
  await mia.see("That link is from another mail.")
  await mia.type("Link from the mail", await server.mailedLink("confirm"))
  await mia.tap("Open link")
  await mia.tap("Continue")
  await mia.type("Name", "Mia Roth")
  await mia.type("Skills", "C++, c")
  await mia.tap("Save")
  await mia.tap("Browse groups")
  await mia.tap("Join Harbor Labs")
  await expect(mia.control("Leave Harbor Labs")).toBeVisible()
})

test("a forgotten password is replaced by a resent link, and a mailed meeting opens after it", async ({
  server,
  pair: { maya, requested },
  newPhone,
}) => {
  const { id } = await requested()
  const laptop = await newPhone()
  await laptop.open(`meetings/${id}`)
  await laptop.see("Sign in first")
  await laptop.type("E-mail address", maya.email)
  await laptop.tap("Forgot password")
  await laptop.type("New password", NEW_PASSWORD)
  await laptop.tap("Send the link")
  await server.mailedLink("confirm")
  await laptop.tap("Resend")

  const tab = await laptop.follow(await server.mailedLink("confirm"))
  await tab.type("Password", PASSWORD)
  await tab.tap("Continue")
  await tab.see("Enter the password that you chose")
  await tab.type("Password", NEW_PASSWORD)
  await tab.tap("Continue")
  await tab.see("Lena asks for your help")

  // Her phone learns only now that its session has ended.
  await maya.open(`meetings/${id}`)
  await maya.see("Sign in first")
  await maya.signIn(maya.email, NEW_PASSWORD)
  await maya.see("Lena asks for your help")
})

test("changing the password keeps the member's drafts", async ({
  server,
  newMember,
}) => {
  const lena = await newMember("Lena Brandt")
  await lena.tap("New query")
  await lena.type("Title", "A half-written thought")
  await lena.open("settings")
  await lena.tap("Change password")
  await lena.type("New password", NEW_PASSWORD)
  await lena.tap("Send the link")

  const tab = await lena.follow(await server.mailedLink("confirm"))
  // The old session's end reaches both tabs before the new session does.
  await tab.page.route("**/auth/magic/verify", async route => {
    const response = await route.fetch()
    await expect(lena.control("Sign in")).toBeVisible()
    await route.fulfill({ response })
  })
  await tab.type("Password", NEW_PASSWORD)
  await tab.tap("Continue")
  await tab.see("Your new password is set.")
  await tab.saved("A half-written thought")
  await tab.open("queries/new")
  await expect(tab.field("Title")).toHaveValue("A half-written thought")
})

test("a sign-in link survives a mail scanner, works once, and inherits nothing of another member", async ({
  server,
  newAccount,
  newMember,
  newPhone,
}) => {
  const maya = await newAccount("Maya Okafor")
  const scanner = await newPhone({ userAgent: "iPhone" })
  await scanner.open("")
  await scanner.type("E-mail address", maya.email)
  await scanner.tap("E-mail me a sign-in link")
  const link = await server.mailedLink("sign-in")
  await scanner.page.goto(link, { waitUntil: "networkidle" })
  await expect(scanner.control("Open in the app")).toBeVisible()

  const shared = await newMember("Lena Brandt")
  await shared.tap("New query")
  await shared.type("Title", "A half-written thought")
  await shared.page.goto(link)
  await shared.tap("Continue")
  await shared.tap("Switch account")
  await shared.tap("Profile", "tab")
  await shared.see("Maya Okafor")
  await expect.poll(shared.stored).not.toContain("half-written")

  await scanner.tap("Continue")
  await scanner.see("This link has expired or was already used.")
  await scanner.tap("Start again")
  await expect(scanner.control("E-mail me a sign-in link")).toBeVisible()
})

test("nothing of the last member shows or stays, even from a fetch that was under way", async ({
  pair: { domain, lena, maya },
  newAccount,
}) => {
  const daniel = await newAccount("Daniel Kovács", domain)
  const { id } = await lena.api("POST", "/meetings", requestTo(maya))
  const network = await networkOf(lena)
  await lena.open(`meetings/${id}`)
  await lena.type("Message", "An unsent confession")
  await lena.saved("half an hour")

  let release
  const released = new Promise(resolve => (release = resolve))
  await lena.page.route(
    "**/meetings?box=outgoing*",
    async route => {
      const response = await route.fetch()
      await released
      await route.fulfill({ response })
    },
    { times: 1 }
  )
  await lena.tap("Back")
  await lena.tap(/^Meetings/, "tab")
  await lena.tap(/^Outgoing/, "tab")
  await lena.tap("Profile", "tab")
  await lena.tap("Settings")
  await lena.tap("Sign out")
  await lena.page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click()
  await lena.signIn(daniel.email)
  await expect(lena.control("Feed", "tab")).toBeVisible()
  release()
  await lena.tap("Meetings", "tab")
  await lena.see("No requests yet.")
  await lena.saved("incoming")
  await expect.poll(lena.stored).toMatch(/box\W+outgoing/)

  await network.cut()
  await lena.tap("Outgoing", "tab")
  await lena.see("You have not asked anyone yet.")
  expect(await lena.stored()).not.toMatch(
    new RegExp(`${id}|${lena.email}|half an hour|confession`)
  )
})
