import { expect } from "@playwright/test"
import sharp from "sharp"
import { NOTE, test } from "./people"

const LINK = "https://meet.example/harbor"

test("an untouched place keeps the other person's link, which does not outlive its mode", async ({
  pair: { lena, maya, requested },
}) => {
  const path = `meetings/${(await requested()).id}`
  await lena.page.routeWebSocket(/\/ws/, socket => socket.close())
  await lena.open(`${path}/place`)
  await expect(lena.field("Link")).toHaveValue("")
  await maya.api("PATCH", `/${path}`, { place_or_link: LINK })
  await lena.tap("Save")
  await expect(lena.field("Link")).toHaveCount(0)
  expect((await maya.api("GET", `/${path}`)).place_or_link).toBe(LINK)

  await lena.open(`${path}/place`)
  await expect(lena.field("Link")).toHaveValue(LINK)
  await lena.tap("Phone", "radio")
  await expect(lena.field("Phone number")).toHaveValue("")
  await lena.tap("Online", "radio")
  await expect(lena.field("Link")).toHaveValue(LINK)
  await lena.tap("Phone", "radio")
  await lena.tap("Save")
  await expect
    .poll(() => maya.api("GET", `/${path}`))
    .toMatchObject({ mode: "phone", place_or_link: null })

  await lena.open(`${path}/times`)
  await expect(lena.control("Send new times")).toBeDisabled()
  await expect(lena.text("will be told")).toHaveCount(0)
  await lena.tap("Add a time")
  await lena.see("Maya will be told.")
})

test("a link typed before the other person changed the mode replaces it only when asked", async ({
  pair: { lena, maya, requested },
}) => {
  const path = `/meetings/${(await requested()).id}`
  const inPerson = { mode: "in_person", place_or_link: "Room 4" }
  async function saveStale(link) {
    await maya.api("PATCH", path, {
      mode: "online",
      place_or_link: "a.example",
    })
    await lena.open(`${path.slice(1)}/place`)
    await expect(lena.field("Link")).toHaveValue("a.example")
    await lena.type("Link", link)
    await maya.api("PATCH", path, inPerson)
    await lena.tap("Save")
  }

  await saveStale("")
  await expect(lena.control("Save")).toHaveCount(0)
  expect(await maya.api("GET", path)).toMatchObject(inPerson)

  await saveStale(LINK)
  await lena.see(/It is now.*In person.*Room 4/)
  await lena.tap("Keep editing")
  await lena.see("Your changes have not been saved.")
  expect(await maya.api("GET", path)).toMatchObject(inPerson)
  await lena.tap("Save")
  await lena.tap("Change it back")
  await expect
    .poll(() => maya.api("GET", path))
    .toMatchObject({ mode: "online", place_or_link: LINK })
})

test("a form that opens from an old copy takes the newer one", async ({
  pair: { lena, maya, requested },
}) => {
  const path = `meetings/${(await requested()).id}`
  await lena.open(`${path}/place`)
  await expect(lena.field("Link")).toHaveValue("")
  await maya.api("PATCH", `/${path}`, {
    mode: "in_person",
    place_or_link: "Room 4",
  })
  await expect(lena.field("Place")).toHaveValue("Room 4")

  await lena.saved(lena.email)
  await lena.api("PATCH", "/users/me", { city: "Lyon", add_skills: ["rowing"] })
  await lena.open("profile/edit")
  await expect(lena.field("City")).toHaveValue("Lyon")
  await expect(lena.control("Remove rowing")).toBeVisible()
  await lena.tap("Back")
  await expect(lena.field("City")).toHaveCount(0)
})

test("Edit profile keeps the city and the skill that another device set", async ({
  pair: { lena },
}) => {
  await lena.page.routeWebSocket(/\/ws/, socket => socket.close())
  await lena.open("profile/edit")
  await lena.type("Headline", "Sailor")
  await lena.tap("Remove pricing")
  await lena.type("Skills", "rowing")
  await lena.api("PUT", "/users/me", {
    name: "Lena Brandt",
    city: "Lyon",
    skills: ["hiring", "pricing", "knots"],
  })
  await lena.tap("Save")
  await expect
    .poll(() => lena.api("GET", "/me"))
    .toMatchObject({
      headline: "Sailor",
      city: "Lyon",
      skills: [{ tag: "hiring" }, { tag: "knots" }, { tag: "rowing" }],
    })
})

test("a removed photo goes on Save, and stays on Discard", async ({
  pair: { lena },
}) => {
  const png = sharp({
    create: { width: 8, height: 8, channels: 3, background: "teal" },
  }).png()
  const { photo_url } = await lena.api("PUT", "/me/photo", await png.toBuffer())
  await lena.open("profile")

  for (const [taps, left] of [
    [["Back", "Discard"], photo_url],
    [["Save"], null],
  ]) {
    for (const name of ["Edit profile", "Remove photo", ...taps])
      await lena.tap(name)
    await expect(lena.control("Edit profile")).toBeVisible()
    expect((await lena.api("GET", "/me")).photo_url).toBe(left)
  }
})

test("a contact's note stays with the person it was written for", async ({
  pair: { lena },
}) => {
  async function writeTo(name) {
    await lena.type("Name", name)
    await lena.type("E-mail address", `${name}@home.example`)
    await lena.tap("Write the note")
  }
  await lena.open("notes/contact")
  await writeTo("Ruth")
  await lena.type("Your note", NOTE)
  await lena.type("Endorse skills (optional)", "knots,")
  await lena.tap("Back")
  await writeTo("Omar")
  await expect(lena.field("Your note")).toHaveValue("")
  await expect(lena.text("knots")).toHaveCount(0)
  await lena.tap("Back")
  await writeTo("Ruth")
  await expect(lena.field("Your note")).toHaveValue(NOTE)
  await lena.see("knots")
})

test("an introduction's draft for another helper does not come back on this profile", async ({
  pair: { domain, lena, maya },
  newAccount,
}) => {
  await newAccount("Daniel Kovács", domain)
  await lena.open(`users/${maya.id}`)
  const rows = lena.page.getByRole("button", { name: /Daniel Kovács/ })
  await lena.tap("Introduce")

  for (const leave of [
    async () => {
      for (const name of ["Back", "Discard", "Introduce"]) await lena.tap(name)
    },
    () => lena.page.reload(),
  ]) {
    await lena.tap("Change")
    await rows.nth(1).click()
    await lena.type("Message", "Daniel knows knots.")
    await leave()
    await expect(lena.field("Message")).toHaveValue("")
    // Maya is the helper again, so only Daniel is offered as the receiver.
    await expect(rows).toHaveCount(1)
    await expect(lena.control(/Maya Okafor/)).toHaveCount(0)
  }
  await lena.open("introduce")
  await expect(lena.field("Message")).toHaveValue("Daniel knows knots.")
})

test("an offer typed while its query is closed stays, with the reason", async ({
  pair: { lena, maya },
}) => {
  const { id } = await maya.api("POST", "/queries", { title: "Who can row?" })
  const field = lena.field("Message (optional)")
  await lena.open(`queries/${id}`)
  await field.fill("I rowed for years.")
  await maya.api("POST", `/queries/${id}/close`)
  await lena.tap("Offer help")
  await lena.see("This query was closed, so your offer was not sent.")
  await expect(field).toHaveValue("I rowed for years.")
  await lena.tap("Discard")
  await lena.page
    .getByRole("dialog")
    .getByText("Discard", { exact: true })
    .click()
  await expect(field).toHaveCount(0)
  await expect.poll(lena.stored).not.toContain("/drafts/")
})

test("a second tap on Send does not dismiss the sent note", async ({
  pair: { lena, maya },
}) => {
  await lena.open(`users/${maya.id}/thank`)
  await lena.type("Your note", NOTE)
  const { x, y, width } = await lena
    .control("Send thank-you note")
    .boundingBox()
  for (let taps = 0; taps < 2; taps++) {
    await lena.page.mouse.click(x + width / 2, y + 40)
    await lena.see("+10 points for Maya")
  }
  await lena.tap("Done")
})
