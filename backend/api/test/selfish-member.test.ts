import { expect, test } from "vitest"
import { askForLink, signInByMail } from "./accounts"
import { atOnce, expectLimited, tally } from "./answers"
import { apiForFile } from "./api"
import { subjectsTo } from "./mailbox"
import {
  addMember,
  addPair,
  aliasOf,
  letLimitsAge,
  NOTE,
  pastNoteTo,
  pointsOf,
  uniqueAddress,
} from "./people"

const api = apiForFile()

const LIMITED = "429 rate_limited"
const thank = (sender, person) =>
  sender.outcome("POST", "/notes", pastNoteTo(person))
const claim = (member, note) =>
  member.outcome("POST", "/invitations/claim", { note_id: note.id })
const addAliases = (count, email = uniqueAddress()) =>
  atOnce(count, n => addMember(api, { email: aliasOf(email, n) }))

test("the limits on notes outlive the account, and the note", async () => {
  const [friend, first] = await atOnce(2, () => addMember(api))
  await first.post("/notes", pastNoteTo(friend))
  await atOnce(4, () => first.post("/notes", pastNoteTo(uniqueAddress())))
  await first.delete("/me")
  await api.sql("delete from notes where sender_id = $1", first.id)

  const again = await addMember(api, { email: first.email })
  expect(await thank(again, uniqueAddress())).toBe(LIMITED)
  await letLimitsAge(api, 24 * 60)
  expect(await thank(again, friend)).toBe(LIMITED)
  const byAddress = await again.post("/notes", pastNoteTo(friend.email))
  expect(await claim(friend, byAddress)).toBe("403 already_thanked")
})

test("the aliases of a mailbox share its limits, even at one instant", async () => {
  const friend = await addMember(api)
  const aliases = await addAliases(8)

  expect(tally(await atOnce(8, n => thank(aliases[n], friend)))).toEqual({
    200: 1,
    [LIMITED]: 7,
  })
  expect(
    tally(await atOnce(8, n => thank(aliases[n], uniqueAddress())))
  ).toEqual({ 200: 4, [LIMITED]: 4 })
  expect(await pointsOf(friend)).toEqual([10])
})

test("a note between two accounts of one mailbox is a self-thank", async () => {
  const [one, other] = await addAliases(2)
  expect([await thank(one, other), await thank(one, other.email)]).toEqual(
    Array(2).fill("403 self_thank")
  )
})

test("a mailbox makes five accounts in 30 days, deleted ones included", async () => {
  const email = uniqueAddress()
  for (let n = 0; n < 5; n++) {
    await (await signInByMail(api, aliasOf(email, n))).delete("/me")
  }
  await letLimitsAge(api, 24 * 60)
  const token = await askForLink(api, email)

  expectLimited(
    await api.as().call("POST", "/auth/magic/verify", { token }),
    29 * 86_400
  )
})

test("sign-in mails count by mailbox", async () => {
  const victim = uniqueAddress()
  const outcomes = await atOnce(8, n =>
    api.as().outcome("POST", "/auth/magic-link", { email: aliasOf(victim, n) })
  )
  expect(tally(outcomes)).toEqual({ 200: 5, [LIMITED]: 3 })
})

test.each(["\ufe0f", "\u034f", "\u180b", "\u{e0100}"])(
  "a mark that mail drops from a domain makes no second mailbox (%#)",
  async mark => {
    const email = `victim@har${mark}bor.example`
    expect(await api.as().outcome("POST", "/auth/magic-link", { email })).toBe(
      "422 invalid email"
    )
  }
)

test("an invitation quotes only a group's member, and never in its subject", async () => {
  const stranger = await addMember(api, { name: "Visit prize.example" })
  const { receiver: colleague } = await addPair(api)
  const email = uniqueAddress()

  await stranger.post(
    "/notes",
    pastNoteTo(email, {
      text: "Collect it at https://prize.example",
      invitee_name: "prize",
    })
  )
  const bare = await api.mail.next(email)
  expect(bare.subject + bare.text).not.toContain("prize")

  await colleague.post("/notes", pastNoteTo(email))
  const quoting = await api.mail.next(email)
  expect(quoting.subject).toBe(bare.subject)
  expect(quoting.text).toContain(
    `Lena Brandt wrote you a thank-you note:\n\n> ${NOTE}`
  )
})

test("a mailbox gets three invitations in 30 days, and further notes wait unannounced", async () => {
  const email = uniqueAddress()
  for (const address of [aliasOf(email), email, email, email]) {
    await (await addMember(api)).post("/notes", pastNoteTo(address))
  }
  expect(await subjectsTo(api, email)).toHaveLength(2)
  const owner = await addMember(api, { email })
  expect((await owner.get("/invitations")).items).toHaveLength(3)
})

test("no answer tells a stranger whose address it is", async () => {
  const member = await addMember(api)
  async function answersAbout(address) {
    const stranger = await addMember(api)
    const ask = async () => {
      const { status, body } = await stranger.call(
        "POST",
        "/notes",
        pastNoteTo(address, { skills: ["juggling"] })
      )
      return [status, body.receiver, body.skills, body.message]
    }
    await stranger.post("/notes", pastNoteTo(member))
    await atOnce(4, () => stranger.post("/notes", pastNoteTo(uniqueAddress())))
    const pastTheLimit = await ask()
    await letLimitsAge(api, 24 * 60)
    return [pastTheLimit, await ask(), await ask()]
  }

  const answers = await answersAbout(member.email)
  expect(answers.map(([status]) => status)).toEqual([429, 200, 429])
  expect(answers).toEqual(await answersAbout(uniqueAddress()))
})
