import { expect } from "@playwright/test"
import { test } from "./people"

test("a mail's last link stops mail, signed out or in, and a cut one does not say so", async ({
  server,
  newPhone,
  pair: { maya, requested },
}) => {
  const getsMail = async () =>
    (await maya.api("GET", "/me")).email_notifications
  const lastLink = async () =>
    (await server.mail.to(maya.email))
      .at(-1)
      .text.match(/http\S+\/unsubscribe\S+/)?.[0]
  await requested()
  await expect.poll(lastLink).toBeDefined()
  const link = await lastLink()

  for (const phone of [await newPhone(), maya]) {
    await phone.page.goto(link.slice(0, -3))
    await phone.tap("Stop this mail")
    await expect(phone.page.getByRole("main").getByRole("alert")).toBeVisible()
    await expect(phone.text("Done.")).toHaveCount(0)

    await phone.page.goto(link)
    await phone.see("Stop notifications")
    expect(await getsMail()).toBe(true)
    await phone.tap("Stop this mail")
    await phone.see("Done.")
    expect(await getsMail()).toBe(false)
    await maya.api("PATCH", "/me", { email_notifications: true })
  }
})
