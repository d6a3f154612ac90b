import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import { atOnce, idsOf, readAll } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  acceptedMeeting,
  addAddress,
  addMember,
  addPair,
  aliasOf,
  countsOf,
  doneMeeting,
  inHours,
  letTimePass,
  NOTE,
  noteFor,
  pastNoteTo,
  pointsOf,
  requestTo,
} from "../../../test/people"

const api = apiForFile()

describe("a note for a meeting", () => {
  test("earns 2 and 10, raises the endorsed counts, and shows in three places", async () => {
    const { receiver, helper } = await addPair(api)
    const meeting = await doneMeeting(api, receiver, helper)
    const note = await receiver.post(
      "/notes",
      noteFor(meeting, { skills: [" Pricing ", "design", "DESIGN"] })
    )

    expect(note).toMatchObject({
      sender: { id: receiver.id },
      receiver: { id: helper.id },
      text: NOTE,
    })
    expect(await pointsOf(receiver, helper)).toEqual([2, 10])
    expect(await countsOf(helper)).toEqual({
      pricing: 1,
      design: 1,
      sql: 0,
      hiring: 0,
    })
    expect(
      (await helper.get("/me")).skills.map(skill => skill.endorse_count)
    ).toEqual([1, 1, 0, 0])
    expect(await receiver.get(`/meetings/${meeting.id}`)).toMatchObject({
      note_id: note.id,
      actions: [],
    })
    expect(await placesOf(note)).toEqual(["sender", "receiver", "feed"])
  })

  test("comes from the person helped, once the meeting is done, once", async () => {
    const { receiver, helper } = await addPair(api)
    const meeting = await acceptedMeeting(receiver, helper)
    const note = noteFor(meeting, { id: randomUUID() })
    await letTimePass(api, meeting)
    expect(await receiver.outcome("POST", "/notes", note)).toBe(
      "403 wrong_state"
    )
    await helper.post(`/meetings/${meeting.id}/done`)
    expect(await helper.outcome("POST", "/notes", note)).toBe("403 forbidden")
    const first = await receiver.post("/notes", note)
    expect(await receiver.post("/notes", note)).toEqual(first)
    expect(await receiver.outcome("POST", "/notes", noteFor(meeting))).toBe(
      "403 already_thanked"
    )
    expect(await pointsOf(receiver, helper)).toEqual([2, 10])
  })

  test.each([
    [
      "four skills",
      { skills: ["sql", "hiring", "pricing", "design"] },
      "skills",
    ],
    [
      "a skill that the helper lacks",
      { skills: ["sql", "juggling"] },
      "skills",
    ],
    ["19 letters and a space", { text: "a".repeat(19) + " " }, "text"],
    ["19 letters with loose accents", { text: "e\u0301".repeat(19) }, "text"],
    ["a second target", { receiver_id: randomUUID() }, "meeting_id"],
  ])(
    "with %s is refused and leaves nothing behind",
    async (_, fields, field) => {
      const { receiver, helper } = await addPair(api)
      const meeting = await doneMeeting(api, receiver, helper)
      expect(
        await receiver.outcome("POST", "/notes", noteFor(meeting, fields))
      ).toBe(`422 invalid ${field}`)
      expect(await pointsOf(receiver, helper)).toEqual([0, 0])
      expect((await receiver.get(`/meetings/${meeting.id}`)).actions).toEqual([
        "thank",
      ])
    }
  )
})

describe("a note for a past meeting", () => {
  test("needs no shared group, makes a done meeting, and makes no connection", async () => {
    const [sender, helper] = await atOnce(2, () => addMember(api))
    const note = await sender.post(
      "/notes",
      pastNoteTo(helper, { skills: ["sql"] })
    )
    expect(await pointsOf(sender, helper)).toEqual([2, 10])
    expect((await sender.get("/meetings?box=outgoing")).items).toMatchObject([
      { source: "past", status: "done", note_id: note.id, actions: [] },
    ])
    expect((await sender.get("/connections")).items).toEqual([])
    expect(await sender.outcome("POST", "/meetings", requestTo(helper))).toBe(
      "403 no_shared_group"
    )
  })

  test("that is refused leaves no meeting", async () => {
    const [sender, helper] = await atOnce(2, () => addMember(api))
    expect(
      await sender.outcome(
        "POST",
        "/notes",
        pastNoteTo(helper, { skills: ["juggling"] })
      )
    ).toBe("422 invalid skills")
    expect((await sender.get("/meetings?box=outgoing")).items).toEqual([])
  })

  test("sent twice at once is one note", async () => {
    const [sender, helper] = await atOnce(2, () => addMember(api))
    const note = pastNoteTo(helper, { id: randomUUID() })
    expect(idsOf(await atOnce(2, () => sender.post("/notes", note)))).toEqual([
      note.id,
      note.id,
    ])
    expect(await pointsOf(sender, helper)).toEqual([2, 10])
    expect((await helper.get("/meetings?box=incoming")).items).toHaveLength(1)
  })

  test.each(["Pacific/Honolulu", "Pacific/Auckland", "Pacific/Kiritimati"])(
    "may be dated today in %s, whatever the account's zone, and keeps its date",
    async timeZone => {
      const [sender, helper] = await atOnce(2, () => addMember(api))
      await sender.patch("/me", { time_zone: "Pacific/Pago_Pago" })
      const todayNowhere = new Date(inHours(14 + 24)).toISOString().slice(0, 10)
      for (const met_on of [
        todayNowhere,
        "2023-02-29",
        "2024-03-01T00:00:00Z",
        undefined,
      ]) {
        expect(
          await sender.outcome("POST", "/notes", pastNoteTo(helper, { met_on }))
        ).toBe("422 invalid met_on")
      }
      const met_on = new Date().toLocaleDateString("sv", { timeZone })
      await sender.post("/notes", pastNoteTo(helper, { met_on }))
      expect((await helper.get("/notes?box=received")).items).toMatchObject([
        { met_on },
      ])
    }
  )

  test("is never to oneself, under any address", async () => {
    const sender = await addMember(api)
    for (const target of [
      sender,
      ` ${sender.email.toUpperCase()} `,
      await addAddress(api, sender),
      aliasOf(sender.email),
    ]) {
      expect(await sender.outcome("POST", "/notes", pastNoteTo(target))).toBe(
        "403 self_thank"
      )
    }
    expect(await pointsOf(sender)).toEqual([0])
  })
})

test("hiding takes a note off the sender's profile alone, and can be undone", async () => {
  const [sender, helper] = await atOnce(2, () => addMember(api))
  const note = await sender.post("/notes", pastNoteTo(helper))
  await sender.post(`/notes/${note.id}/hide`)

  expect(await placesOf(note)).toEqual(["receiver", "feed"])
  expect((await sender.get("/users/me/notes?box=sent")).items).toEqual([])
  expect((await sender.get("/notes?box=sent")).items).toMatchObject([
    { hidden_by_sender: true },
  ])
  expect((await helper.get("/notes?box=received")).items[0]).not.toHaveProperty(
    "hidden_by_sender"
  )
  expect(await pointsOf(sender, helper)).toEqual([2, 10])
  await sender.post(`/notes/${note.id}/hide`, { hidden: false })
  expect(await placesOf(note)).toEqual(["sender", "receiver", "feed"])
})

test("a skill that is removed and added again has its count back", async () => {
  const [sender, helper] = await atOnce(2, () => addMember(api))
  await sender.post("/notes", pastNoteTo(helper, { skills: ["sql"] }))
  await helper.put("/users/me", { name: "Maya", skills: ["go"] })
  expect(await countsOf(helper)).toEqual({ go: 0 })
  await helper.put("/users/me", { name: "Maya", skills: ["go", "SQL"] })
  expect(await countsOf(helper)).toEqual({ go: 0, sql: 1 })
})

/** Where a third member sees the note. */
async function placesOf({ id, sender, receiver }) {
  const reader = await addMember(api)
  const lists = {
    sender: await readAll(reader, `/users/${sender.id}/notes?box=sent`),
    receiver: await readAll(reader, `/users/${receiver.id}/notes?box=received`),
    feed: (await readAll(reader, "/feed")).map(item => item.note),
  }
  return Object.keys(lists).filter(place => idsOf(lists[place]).includes(id))
}
