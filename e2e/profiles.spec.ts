import { expect } from "@playwright/test"
import sharp from "sharp"
import { requestTo, test, thank } from "./people"

async function pick(phone, button, buffer, mimeType = "image/png") {
  const chooser = phone.page.waitForEvent("filechooser")
  await phone.tap(button)
  await (await chooser).setFiles({ name: "picked", mimeType, buffer })
}

function photosOn({ page }, url = "/photos/") {
  return page.locator(`[style*="${url}"]`).filter({ visible: true })
}

test("a photo shows with its person, and a bad file leaves it be", async ({
  pair: { lena, maya, requested },
}) => {
  await requested()
  await thank(lena, maya)
  const png = await sharp({
    create: { width: 64, height: 64, channels: 3, background: "teal" },
  })
    .png()
    .toBuffer()
  await lena.open("profile/edit")
  await pick(lena, "Add a photo", png)
  await expect(photosOn(lena, "data:image")).toHaveCount(1)
  await lena.tap("Save")
  await expect(lena.field("Name")).toHaveCount(0)
  await lena.open("profile/edit")
  const { photo_url } = await lena.api("GET", "/me")

  await pick(lena, "Change photo", Buffer.from("%PDF"), "application/pdf")
  await lena.see("That could not be opened.")
  await lena.open("profile/edit")
  await pick(lena, "Change photo", Buffer.from("not a picture"))
  await lena.see("That could not be opened.")
  expect((await lena.api("GET", "/me")).photo_url).toBe(photo_url)

  await lena.api("PUT", "/users/me", { name: "Lena Brandt", skills: ["knots"] })
  const photo = photosOn(maya, photo_url).first()
  await maya.open("search")
  await maya.type("Name, skill or city", "knots")
  for (const step of [
    ["Search", "tab"],
    ["Feed", "tab"],
    ["Profile", "tab"],
    [/^Meetings/, "tab"],
    [/Lena Brandt/],
    ["Meeting options"],
    ["View profile"],
    ["Thank for a past meeting"],
  ]) {
    await maya.tap(...step)
    await expect(photo).toBeVisible()
  }
})

test("a Samsung JPEG and one of 50 megapixels are shrunk on the device, and saved upright", async ({
  server,
  request,
  newMember,
}) => {
  const sidewaysRedOnTop = (width, height) =>
    sharp({
      create: { width: width / 2, height, channels: 3, background: "blue" },
    })
      .extend({ left: width / 2, background: "red" })
      .withMetadata({ orientation: 6 })
      .jpeg({ optimiseCoding: false })
      .toBuffer()
  const samsung = await sidewaysRedOnTop(800, 600)
  const scanHeader = samsung.indexOf("ffda000c", "hex")
  samsung.fill(0, scanHeader + 11, scanHeader + 14)

  const lena = await newMember("Lena Brandt")
  const savedPhoto = async () => (await lena.api("GET", "/me")).photo_url
  for (const jpeg of [samsung, await sidewaysRedOnTop(8192, 6144)]) {
    const before = await savedPhoto()
    await lena.open("profile/edit")
    await pick(lena, /^(Add a|Change) photo$/, jpeg, "image/jpeg")
    await expect(photosOn(lena, "data:image")).toHaveCount(1)
    await lena.tap("Save")
    await expect.poll(savedPhoto).not.toBe(before)
    const saved = await request.get(server.url + (await savedPhoto()))
    const [topRightRed] = await sharp(await saved.body())
      .flop()
      .raw()
      .toBuffer()
    expect(topRightRed).toBeGreaterThan(200)
  }
})

test("a blank name is refused, hashtags become skills, and a title is not taken for the name", async ({
  pair: { lena, maya },
}) => {
  await maya.open("profile/edit")
  await maya.type("Name", "\u2800\u2800")
  await maya.type("Skills", "#fundraising #grants #seo")
  await expect(maya.control("Remove seo")).toBeVisible()
  await maya.field("Skills").pressSequentially("#c# #law #tax")
  await maya.tap("Save")
  await maya.see("Fill this in.")
  await maya.type("Name", "Prof Ade Okoro")
  await maya.tap("Save")
  await expect(maya.control("Feed", "tab")).toBeVisible()
  const { skills } = await maya.api("GET", "/me")
  expect(skills.map(({ tag }) => tag)).toEqual(
    expect.arrayContaining(["fundraising", "grants", "seo", "c#", "law", "tax"])
  )
  await lena.open(`users/${maya.id}/thank`)
  await expect(lena.control("Thank Prof Ade Okoro", "heading")).toBeVisible()
})

test("someone who wrote and then deleted their account is a former member everywhere", async ({
  pair: { domain, lena, maya },
  newAccount,
}) => {
  const daniel = await newAccount("Daniel Kovács", domain)
  const query = await maya.api("POST", "/queries", {
    title: "Who knows rigging?",
    tags: [],
  })
  await lena.api("POST", `/queries/${query.id}/offers`, {})
  await thank(maya, lena, "Thank you for something from long ago.")
  await lena.api("POST", "/intros", {
    receiver_id: maya.id,
    helper_id: daniel.id,
    message: "You two should talk.",
  })
  await lena.api("POST", "/meetings", requestTo(maya))

  await lena.open("settings")
  await lena.tap("Delete account")
  await lena.see("Your notes and messages stay")
  await lena.tap("Delete for good")
  await expect(lena.control("Sign in")).toBeVisible()

  await maya.open("")
  await maya.see(/Maya Okafor thanked (a )?former member/i)
  await maya.tap(/Who knows rigging/)
  await maya.see("No offers yet.")
  await maya.tap("Back")
  await maya.tap("Meetings, 2 new", "tab")
  await maya.tap(/Former member/)
  await maya.see("Could you spare half an hour?")
  await maya.see("This person has deleted their account.")
  await maya.tap("Back")
  await maya.tap(/^Outgoing/, "tab")
  await maya.see("Former member")
  await maya.tap(/^Introductions/, "tab")
  await maya.tap(/Introduced by (a )?former member/i)
  await maya.see(/former member introduced you/i)
  await maya.tap("Back")
  await expect(maya.control("Meetings", "tab")).toBeVisible()
})
