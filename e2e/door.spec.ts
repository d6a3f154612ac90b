import { expect } from "@playwright/test"
import { randomUUID } from "node:crypto"
import { test } from "./people"
import { loseAnswer, networkOf } from "./phone"

const NEW_PASSWORD = "another made-up password"

const tokenOf = link => new URL(link).searchParams.get("token")

test("a reset works after ten wrong passwords, and the other device says why it is signed out", async ({
  server,
  request,
  newMember,
  newPhone,
}) => {
  const lena = await newMember("Lena Brandt")
  for (let guess = 0; guess < 10; guess++) {
    await request.post(`${server.url}/auth/login`, {
      data: { email: lena.email, password: "not her password" },
    })
  }
  const laptop = await newPhone()
  await laptop.open("")
  await laptop.signIn(lena.email)
  await laptop.see("Too many wrong passwords.")
  await laptop.tap("Forgot password")
  await laptop.type("New password", NEW_PASSWORD)
  await laptop.tap("Send the link")
  await laptop.type("Link from the mail", await server.mailedLink("confirm"))
  await laptop.tap("Open link")
  await laptop.tap("Continue")
  await expect(laptop.control("Feed", "tab")).toBeVisible()

  await lena.see("You were signed out")
  await lena.signIn(lena.email, NEW_PASSWORD)
  await lena.tap("Profile", "tab")
  await lena.tap("Settings")
  await lena.tap("Delete account")
  await lena.tap("Delete for good")
  await lena.see("Your account is deleted")
  await laptop.see("You were signed out")
})

test("another account's link names both accounts, and declining it keeps the session, the draft and the link", async ({
  server,
  newAccount,
  newMember,
}) => {
  const maya = await newAccount("Maya Okafor")
  const lena = await newMember("Lena Brandt")
  await lena.tap("New query")
  await lena.type("Title", "A half-written thought")
  await maya.api("POST", "/auth/magic-link", { email: maya.email })
  const link = await server.mailedLink("sign-in")

  await lena.page.goto(link)
  await lena.tap("Continue")
  await lena.see(new RegExp(`${maya.email}.*${lena.email}.*unsent drafts`))
  await lena.tap("Stay signed in")
  await lena.tap("New query")
  await expect(lena.field("Title")).toHaveValue("A half-written thought")
  await maya.api("POST", "/auth/magic/verify", { token: tokenOf(link) })

  for (const [path, words] of [
    [`sign-in?token=${tokenOf(link)}`, "was already used"],
    ["invitation?token=x", "This invitation is no longer open."],
  ]) {
    await lena.open(path)
    await lena.tap("Continue")
    await lena.see(words)
    await expect(lena.text(/Ask for a new/)).toHaveCount(0)
    await lena.tap("Close")
    await expect(lena.control("Feed", "tab")).toBeVisible()
  }
  await lena.open("address?token=x")
  await lena.tap("Continue")
  await lena.tap("Ask for a new link")
  await expect(lena.control("Send the link")).toBeVisible()
})

test("Forgot password with a further address promises no link, and points to the first", async ({
  server,
  newAccount,
  newPhone,
}) => {
  const lena = await newAccount("Lena Brandt")
  const email = `${randomUUID()}@work.example`
  await lena.api("POST", "/me/addresses", { email })
  await lena.api("POST", "/me/addresses/confirm", {
    token: tokenOf(await server.mailedLink("address")),
  })
  const laptop = await newPhone()
  await laptop.open(`forgot-password?email=${email}`)
  await laptop.type("New password", NEW_PASSWORD)
  await laptop.tap("Send the link")
  await laptop.see(`We sent a mail to ${email}`)
  await laptop.see("No link in the mail?")
  await laptop.open("")
  await laptop.signIn(email, NEW_PASSWORD)
  await laptop.see("use the address that you signed up with.")
})

test("a new password outlasts lost answers and an edit, and so do the drafts", async ({
  server,
  newMember,
  newPhone,
}) => {
  async function askTwice(phone, password) {
    await phone.type("New password", "a first thought")
    const reconnect = await loseAnswer(phone, "/signup", () =>
      phone.tap("Send the link")
    )
    await server.mailedLink("confirm")
    await phone.type("New password", password)
    await reconnect()
    await phone.tap("Send the link")
    await phone.type("Link from the mail", await server.mailedLink("confirm"))
    await phone.tap("Open link")
  }

  const lena = await newMember("Lena Brandt")
  await lena.tap("New query")
  await lena.type("Title", "A half-written thought")
  await (await networkOf(lena)).dropSockets()
  await lena.open("settings/password")
  await askTwice(lena, NEW_PASSWORD)
  const reconnect = await loseAnswer(lena, "/verify", () =>
    lena.tap("Continue")
  )
  await reconnect()
  await lena.see("Your new password is set.")
  await lena.tap("New query")
  await expect(lena.field("Title")).toHaveValue("A half-written thought")

  const laptop = await newPhone()
  const credentials = { email: lena.email, password: "a third password" }
  await laptop.open(`forgot-password?email=${lena.email}`)
  await askTwice(laptop, credentials.password)
  await laptop.tap("Continue")
  await lena.see("You were signed out")
  await lena.api("POST", "/auth/login", credentials)
})

test("a sign-out made offline ends the session once the network is back, even after a restart", async ({
  server,
  request,
  newAccount,
  phoneFor,
}) => {
  const lena = await phoneFor(await newAccount("Lena Brandt"))
  const status = async () =>
    (await request.get(`${server.url}/me`, { headers: lena.headers })).status()
  const network = await networkOf(lena)
  await lena.open("settings")
  await lena.see("Signed in as")
  await network.cut()
  await lena.tap("Sign out")
  await lena.see("Signed out on this device")
  await lena.open("")
  await lena.see("Signed out on this device")
  expect(await status()).toBe(200)

  network.restore()
  await expect.poll(status).toBe(401)
  await expect(lena.text("Signed out on this device")).toHaveCount(0)
  await expect.poll(lena.stored).not.toContain(lena.token)
})

test("a group says what really keeps a member out, and takes an address only on its domain", async ({
  server,
  pair: { domain, lena },
  newAccount,
  phoneFor,
}) => {
  server.sql(
    `select remove_member(id, '${lena.email}') from groups where email_domain = '${domain}'`
  )
  // Sorts before the other tests' groups, which would fill the first page.
  server.sql(
    `update groups set name = 'Beacon Works' where email_domain = '${domain}'`
  )
  await lena.open("groups")
  await lena.see("The operator removed you")
  await expect(lena.text(`Needs an address on ${domain}`)).toHaveCount(0)

  const amir = await phoneFor(await newAccount("Amir Haddad"))
  await amir.open(`groups/add-address?domain=${domain}`)
  await amir.type("E-mail address", `amir@not-${domain}`)
  await amir.tap("Send the link")
  await expect(amir.page.getByRole("alert")).toHaveText(
    `It must end in @${domain}.`
  )
  await amir.type("E-mail address", `Amir Haddad <Amir@${domain}>`)
  await amir.tap("Send the link")
  await amir.see(`We sent a mail to amir@${domain}.`)
  await server.mailedLink("address")
})

test("an international domain takes an address in either spelling", async ({
  server,
  newMember,
}) => {
  const ute = await newMember("Ute Falk")
  for (const domain of ["bücher.example", "xn--bcher-kva.example"]) {
    await ute.open("groups/add-address?domain=bücher.example")
    await ute.type("E-mail address", `ute@${domain}`)
    await ute.tap("Send the link")
    await ute.see("We sent a mail to ute@")
    await server.mailedLink("address")
  }
})
