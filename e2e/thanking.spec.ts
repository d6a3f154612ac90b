import { expect } from "@playwright/test"
import { randomUUID } from "node:crypto"
import { NOTE, test, thank } from "./people"

function thankContact(sender, invitee_email, text = NOTE) {
  return sender.api("POST", "/notes", {
    invitee_name: "Ruth Adler",
    invitee_email,
    met_on: "2026-03-01",
    text,
  })
}

test("a profile leads to the meeting that waits for thanks, which is paid once", async ({
  pair: { lena, maya, justHeld },
}) => {
  const id = await justHeld()
  await lena.open(`users/${maya.id}/thank`)
  await lena.see("A meeting is waiting for your thanks")

  await lena.open(`users/${maya.id}`)
  await lena.tap("Thank for this meeting")
  await lena.see("Did you meet Maya?")
  await maya.api("POST", `/meetings/${id}/done`, {})
  await lena.tap("Back")
  await lena.saved('\\"done\\":true')
  await expect(lena.control("Thank for a past meeting")).toBeHidden()

  await lena.tap("Thank for this meeting")
  await lena.type("Your note", NOTE)
  await lena.tap("Send thank-you note")
  await lena.tap("Done")
  await expect(lena.control("Thank for a past meeting")).toBeVisible()
  const { items } = await lena.api("GET", "/meetings?box=outgoing")
  expect(items).toMatchObject([{ id, actions: [] }])
})

for (const [kind, pathTo] of Object.entries({
  "past meeting": ({ id }) => `users/${id}/thank`,
  contact: ({ email }) =>
    `notes/contact/write?invitee_name=Maya&invitee_email=${email}`,
})) {
  test(`a note begun for a ${kind} moves to the meeting that waits, and its sender is not alerted`, async ({
    pair: { lena, maya, justHeld },
  }) => {
    const id = await justHeld()
    await maya.api("POST", `/meetings/${id}/done`, {})
    await lena.open(pathTo(maya))
    await lena.type("Your note", NOTE)
    if (kind === "contact")
      await lena.type("Endorse skills (optional)", "Knots,")
    await lena.tap("Thank for this meeting")
    await expect(lena.text("When you met")).toHaveCount(0)
    // A skill that she lacks comes along, and can be taken off.
    if (kind === "contact") await lena.tap("knots", "checkbox")
    await lena.tap("Send thank-you note")
    await lena.tap("Done")
    await expect(lena.control("Feed", "tab")).toBeVisible()
    await lena.see(NOTE)
    // Counted once, since waiting would outlast a toast.
    expect(await lena.text("thanked you").count()).toBe(0)
    expect(await lena.stored()).not.toContain("/drafts/")
    const { items } = await lena.api("GET", "/meetings?box=outgoing")
    expect(items).toMatchObject([{ id, actions: [] }])
  })
}

test("a contact who turns out to be a colleague is endorsed only for their own skills, and the sender is told", async ({
  pair: { lena, maya },
}) => {
  await lena.open(
    `notes/contact/write?invitee_name=Maya&invitee_email=${maya.email}`
  )
  await lena.type("Your note", NOTE)
  await lena.type("Endorse skills (optional)", "Knots, Hiring")
  await lena.tap("Send thank-you note")
  await lena.see(/not endorsed: knots$/)
})

test("the limits show before a note is written, and My notes says where one went", async ({
  server,
  pair: { lena, maya },
}) => {
  async function openComposer(address) {
    await lena.open("notes/contact")
    await lena.type("Name", "Ruth Adler")
    await lena.type("E-mail address", address)
    await lena.tap("Write the note")
  }
  async function invite() {
    const address = `${randomUUID()}@work.example`
    await thankContact(lena, address)
    await server.mailedLink("invitation")
    return address
  }
  await thank(lena, maya)
  const address = await invite()
  await lena.open("notes?box=sent")
  await lena.see(`Sent to ${address}`)

  await lena.open(`users/${maya.id}`)
  await lena.see("Try again in 30 days.")
  await openComposer(address)
  await lena.see("Try again in 30 days.")

  for (let sent = 2; sent < 5; sent++) await invite()
  await openComposer("another@work.example")
  await lena.see("You have thanked five people")
})

test("a long waiting note leaves Claim in view, and its link promises no second points", async ({
  server,
  pair: { lena, maya },
}) => {
  const address = `${randomUUID()}@work.example`
  await thankContact(lena, address, "Thank you. ".repeat(181))
  const link = await server.mailedLink("invitation")
  server.sql(
    `insert into addresses (email, user_id) values ('${address}', '${maya.id}')`
  )
  await maya.open("")
  await expect(maya.control("Claim note and 10 points")).toBeInViewport()

  for (const words of ["The note is yours", "already on your profile"]) {
    await maya.page.goto(link)
    await maya.tap("Continue")
    await maya.see(words)
  }
})
