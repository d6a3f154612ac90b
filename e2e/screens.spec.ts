import { AxeBuilder } from "@axe-core/playwright"
import { expect } from "@playwright/test"
import { readdirSync } from "node:fs"
import { NOTE, PASSWORD, test } from "./people"

const SCREENS = readdirSync("frontend/apps/app/screens").map(file =>
  file.replace("Screen.tsx", "")
)
const PAGE_COLOURS = { light: "rgb(255, 255, 255)", dark: "rgb(9, 9, 11)" }

async function scan({ page }, label) {
  await page.mouse.move(0, 0)
  // A long list keeps a placeholder for its next page, out of sight.
  for (const placeholder of await page.getByRole("progressbar").all()) {
    await expect(placeholder).not.toBeInViewport()
  }
  for (const [colorScheme, colour] of Object.entries(PAGE_COLOURS)) {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator("body")).toHaveCSS("background-color", colour)
    // The app has no frames, so axe needs no second page to join their results.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .analyze()
    expect
      .soft(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html}`)
        ),
        `${label}, ${colorScheme}`
      )
      .toEqual([])
  }
}

test("axe finds nothing on any screen, in either theme", async ({
  server,
  newPhone,
  pair: { lena, maya, requested, justHeld },
}) => {
  test.slow()
  const scanned = new Set()
  async function check(phone, screen, words) {
    await phone.see(words)
    await scan(phone, `${screen} at "${words}"`)
    scanned.add(screen)
  }
  async function visit(phone, screen, path, words) {
    await phone.open(path)
    await check(phone, screen, words)
  }

  const held = await justHeld()
  const asked = `meetings/${(await requested()).id}`
  const query = await maya.api("POST", "/queries", {
    title: "Who knows PostgreSQL?",
    tags: ["postgresql"],
  })
  await maya.api("POST", "/notes", {
    receiver_id: lena.id,
    met_on: "2026-03-01",
    text: NOTE.repeat(20),
    skills: ["hiring"],
  })
  server.sql(
    "insert into groups (name, kind, invite_code) values ('Zenith Alumni', 'school', 'MADE-UP')"
  )

  await test.step("before signing in", async () => {
    const ruth = await newPhone()
    await visit(ruth, "SignInLink", "sign-in?token=x", "Continue")
    await visit(ruth, "Unsubscribe", "unsubscribe?token=x", "Stop this mail")
    await visit(ruth, "ForgotPassword", "forgot-password", "New password")
    await visit(ruth, "SignIn", "", "Create an account")
    await ruth.tap("Create an account")
    await ruth.tap("Sign up")
    await check(ruth, "SignUp", "Enter one e-mail address")
    await ruth.type("E-mail address", "ruth@screens.example")
    await ruth.type("Password", PASSWORD)
    await ruth.tap("Sign up")
    await check(ruth, "CheckMail", "This server sends no mail")
    await ruth.type("Link from the mail", await server.mailedLink("confirm"))
    await ruth.tap("Open link")
    await check(ruth, "ConfirmLink", "Continue")
    await ruth.tap("Continue")
    await check(ruth, "ProfileSetup", "Headline")
    await ruth.type("Name", "Ruth Adler")
    await ruth.type("Skills", "pricing")
    await ruth.tap("Save")
    await check(ruth, "Feed", "Nothing yet")
    await visit(ruth, "User", `users/${maya.id}`, "You share no group")
  })

  await test.step("the core job", async () => {
    await visit(lena, "Search", "search", "Maya Okafor")
    await lena.tap("Group")
    await check(lena, "Search", "Harbor Labs")
    await visit(lena, "User", `users/${maya.id}`, "You share this group")
    await lena.tap("Request meeting")
    await lena.tap("Add a time")
    await check(lena, "RequestMeeting", "Proposed times")
    await visit(lena, "ProposeTimes", `${asked}/times`, "Send new times")
    await visit(lena, "ChangePlace", `${asked}/place`, "In person")

    await visit(maya, "Meetings", "meetings", "2 times proposed")
    await visit(maya, "Meeting", asked, "Could you spare")
    await maya.tap("Decline")
    await check(maya, "Meeting", "Decline this request?")
    await maya.tap("Not now")
    await maya.tap("Meeting options")
    await check(maya, "Meeting", "View profile")

    await visit(lena, "Meeting", `meetings/${held}`, "Mark done")
    await lena.tap("Mark done")
    await lena.type("Your note", NOTE)
    await lena.tap("hiring", "checkbox")
    await check(lena, "ThankMember", "1 of 3")
    await lena.tap("Send thank-you note")
    await check(lena, "ThankMember", "+2 points for you")
    await visit(lena, "MyNotes", "notes?box=sent", "Hide from my profile")
    await visit(lena, "Groups", "groups", "My groups")
  })

  await test.step("the rest", async () => {
    await visit(lena, "Profile", "profile", "Edit profile")
    await lena.tap("Edit profile")
    await check(lena, "EditProfile", "Headline")
    await visit(lena, "NewQuery", "queries/new", "Post query")
    await visit(lena, "Query", `queries/${query.id}`, "Offer help")
    await visit(maya, "MyQueries", "queries", query.title)
    await visit(lena, "Introduce", "introduce", "Maya Okafor")
    await visit(lena, "ThankContact", "notes/contact", "Write the note")
    await lena.type("Name", "Noor Aziz")
    await lena.type("E-mail address", "noor@screens.example")
    await lena.tap("Write the note")
    await check(lena, "ContactNote", "When you met")
    await visit(lena, "Settings", "settings", "Delete account")
    await lena.tap("Change password")
    await check(lena, "ChangePassword", "New password")
    await visit(lena, "AddAddress", "groups/add-address", "Send the link")
    await visit(lena, "AddressLink", "address?token=x", "Continue")
    await visit(lena, "InvitationLink", "invitation?token=x", "Claim your note")
    await visit(lena, "Feed", "", "Read all")
    await lena.page.context().setOffline(true)
    await lena.tap("Search", "tab")
    await check(lena, "Search", "Offline")
  })

  expect([...scanned].sort()).toEqual(SCREENS.sort())
})
