import { describe, expect, test } from "vitest"
import { atOnce, idsOf, times } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import { subjectsTo, tokenIn } from "../../../test/mailbox"
import {
  addAddress,
  addMember,
  addPair,
  aliasOf,
  countsOf,
  letLimitsAge,
  pastNoteTo,
  pointsOf,
  uniqueAddress,
} from "../../../test/people"
import { readEverything } from "../../../test/sample-data"

const api = apiForFile()

async function thankContact(fields) {
  const sender = await addMember(api)
  const email = uniqueAddress()
  return {
    sender,
    email,
    note: await sender.post("/notes", pastNoteTo(email, fields)),
  }
}

test("a contact's note earns 2 at once, and 10 with its skills when claimed by link", async () => {
  const { sender, email, note } = await thankContact({
    skills: ["Juggling", "sql"],
  })
  expect(note).toMatchObject({
    receiver: { kind: "invited", id: null },
    invitee_email: email,
    invitee_name: "Ruth Adler",
  })
  expect(
    await api.sql("select receiver_id from notes where id = $1", note.id)
  ).toEqual([{ receiver_id: null }])
  const token = tokenIn(await api.mail.next(email))
  const invitee = await addMember(api, { email, skills: ["sql"] })
  expect(await pointsOf(sender, invitee)).toEqual([2, 0])

  expect(
    (await invitee.post("/invitations/claim", { token })).receiver.id
  ).toBe(invitee.id)
  await invitee.post("/invitations/claim", { token })
  expect(await pointsOf(sender, invitee)).toEqual([2, 10])
  expect(await countsOf(invitee)).toEqual({ juggling: 1, sql: 1 })
  expect((await invitee.get("/invitations")).items).toEqual([])
  expect(await sender.outcome("POST", "/invitations/claim", { token })).toBe(
    "401 bad_link"
  )
  expect(JSON.stringify(await readEverything(api.db))).not.toContain(token)
})

test("only the sender sees an invitee's name and address, before and after the claim", async () => {
  const { sender, email, note } = await thankContact()
  const [reader, invitee] = [
    await addMember(api),
    await addMember(api, { email }),
  ]
  const seen = async () =>
    JSON.stringify(
      await Promise.all(
        [
          "/feed",
          "/contacts",
          `/users/${sender.id}/notes?box=sent`,
          `/users/${invitee.id}/notes?box=received`,
        ].map(path => reader.get(path))
      )
    )
  expect(await seen()).toContain(note.id)
  expect(await seen()).not.toMatch(/Ruth|@/)
  await invitee.post("/invitations/claim", { note_id: note.id })
  expect(await seen()).not.toMatch(/Ruth|@/)
  expect((await sender.get("/contacts")).items).toEqual([
    { invitee_name: "Ruth Adler", invitee_email: email },
  ])
})

test("a forwarded link claims nothing until the invited address is confirmed", async () => {
  const { email, note } = await thankContact()
  const token = tokenIn(await api.mail.next(email))
  const member = await addMember(api)
  expect(await member.outcome("POST", "/invitations/claim", { token })).toBe(
    "403 forbidden"
  )
  expect(
    await member.outcome("POST", "/invitations/claim", { token: "invented" })
  ).toBe("401 bad_link")
  await addAddress(api, member, email)
  expect(idsOf((await member.get("/invitations")).items)).toEqual([note.id])
  await member.post("/invitations/claim", { token })
  expect(await pointsOf(member)).toEqual([10])
})

test("a self-thank is refused again at the claim", async () => {
  const { sender, email, note } = await thankContact()
  await addAddress(api, sender, email)
  expect(
    await sender.outcome("POST", "/invitations/claim", { note_id: note.id })
  ).toBe("403 self_thank")
  expect(await pointsOf(sender)).toEqual([2])
})

test("to a connection's sign-in address it earns 10 at once, and drops the tags they lack", async () => {
  const { receiver: sender, helper: member } = await addPair(api)
  expect(
    await sender.post(
      "/notes",
      pastNoteTo(member.email.toUpperCase(), { skills: ["sql", "juggling"] })
    )
  ).toMatchObject({ receiver: { id: member.id }, skills: ["sql"] })
  expect(await pointsOf(sender, member)).toEqual([2, 10])
  expect(await countsOf(member)).not.toHaveProperty("juggling")
  expect((await sender.get("/contacts")).items).toEqual([
    { invitee_name: "Ruth Adler", invitee_email: member.email },
  ])
  expect(JSON.stringify(await member.get("/notes?box=received"))).not.toContain(
    "Ruth"
  )
  await member.delete("/me")
  expect((await sender.get("/contacts")).items).toEqual([])
})

test("to a further address, or a member with no profile, it waits", async () => {
  const [sender, member] = await atOnce(2, () => addMember(api))
  const unnamed = await addMember(api, { name: null })
  for (const [owner, email] of [
    [member, await addAddress(api, member)],
    [unnamed, unnamed.email],
  ]) {
    const note = await sender.post("/notes", pastNoteTo(email))
    expect(note.receiver.kind).toBe("invited")
    expect(idsOf((await owner.get("/invitations")).items)).toEqual([note.id])
    expect(await pointsOf(owner)).toEqual([0])
  }
})

describe("one note to a person in 30 days", () => {
  const claim = (member, note) =>
    member.outcome("POST", "/invitations/claim", { note_id: note.id })

  test("covers the aliases of an address", async () => {
    const { sender, email } = await thankContact()
    expect(
      await sender.outcome("POST", "/notes", pastNoteTo(aliasOf(email)))
    ).toBe("429 rate_limited")
  })

  test("covers a further address, without telling the sender whose it is", async () => {
    const [sender, member] = await atOnce(2, () => addMember(api))
    await sender.post("/notes", pastNoteTo(member))
    const further = await addAddress(api, member)
    const note = await sender.post("/notes", pastNoteTo(further))
    expect(await subjectsTo(api, further)).toEqual([])
    expect(note.receiver.kind).toBe("invited")
    expect((await member.get("/invitations")).items).toEqual([])
    expect(await claim(member, note)).toBe("403 already_thanked")
    expect(await pointsOf(member)).toEqual([10])
    await member.delete("/me")
  })

  test("pays one of several that are claimed at once", async () => {
    const [sender, member] = await atOnce(2, () => addMember(api))
    const notes = await atOnce(4, async () =>
      sender.post("/notes", pastNoteTo(await addAddress(api, member)))
    )
    await Promise.all(notes.map(note => claim(member, note)))
    expect(await pointsOf(member)).toEqual([10])
  })

  test("lets a newcomer claim notes that were written a month apart", async () => {
    const { sender, email, note } = await thankContact()
    await api.sql(
      "update notes set created_at = now() - interval '721 hours' where id = $1",
      note.id
    )
    await letLimitsAge(api, 721 * 60)
    const later = await sender.post("/notes", pastNoteTo(email))
    const member = await addMember(api, { email })
    expect([await claim(member, later), await claim(member, note)]).toEqual([
      "200",
      "200",
    ])
  })
})

test("claimed tags pass the cap of 20, which then stops only additions", async () => {
  const { email, note } = await thankContact({ skills: ["x", "y", "z"] })
  const own = times(20, index => `skill ${index}`)
  const invitee = await addMember(api, { email, skills: own })
  await invitee.post("/invitations/claim", { note_id: note.id })
  expect((await invitee.get("/me")).skills).toHaveLength(23)

  const save = (...more) =>
    invitee.outcome("PUT", "/users/me", {
      name: "Ruth",
      skills: [...own, ...more],
    })
  expect(await save("x", "y", "z")).toBe("200")
  expect(await save("x", "y", "new")).toBe("422 invalid skills")
  expect(await save("x")).toBe("200")
})
