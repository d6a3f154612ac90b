import { expect, test } from "vitest"
import { askForLink } from "../../../test/accounts"
import { apiForFile } from "../../../test/api"
import { subjectsTo } from "../../../test/mailbox"
import {
  addMember,
  aliasOf,
  pastNoteTo,
  uniqueAddress,
} from "../../../test/people"

const api = apiForFile()

const thank = async person =>
  (await addMember(api)).post("/notes", pastNoteTo(person))
const headerOf = (mail, name) =>
  mail.headerLines.find(({ key }) => key === name)?.line

/** As a mail client does, by RFC 8058. */
async function unsubscribe(mail, form) {
  expect(headerOf(mail, "list-unsubscribe-post")).toBe(
    "List-Unsubscribe-Post: List-Unsubscribe=One-Click"
  )
  const [, url] = headerOf(mail, "list-unsubscribe").match(/: <(\S+)>$/)
  expect(mail.text).toContain(url)
  form.set("List-Unsubscribe", "One-Click")
  expect((await fetch(url, { method: "POST", body: form })).status).toBe(200)
}

test("one click turns a member's mail off, until they turn it on again", async () => {
  const member = await addMember(api)
  await thank(member)
  await unsubscribe(await api.mail.next(member.email), new URLSearchParams())
  expect(await member.get("/me")).toMatchObject({ email_notifications: false })

  await member.patch("/me", { email_notifications: true })
  await thank(member)
  expect(await subjectsTo(api, member.email)).toHaveLength(2)
})

test("one click ends invitations to a mailbox, but not the links that it asks for", async () => {
  const email = uniqueAddress()
  await thank(aliasOf(email))
  await unsubscribe(await api.mail.next(aliasOf(email)), new FormData())

  await thank(email)
  expect(await subjectsTo(api, email)).toEqual([])
  await askForLink(api, email)
  const [signIn] = await api.mail.to(email)
  expect(headerOf(signIn, "list-unsubscribe")).toBeUndefined()
})
