import { expect, test } from "vitest"
import { PASSWORD, signInByMail } from "../../../test/accounts"
import { atOnce, idsOf, readAll, times } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  acceptedMeeting,
  addAddress,
  addGroup,
  addMember,
  addPair,
  addTrio,
  badgeOf,
  countsOf,
  doneMeeting,
  introOf,
  letLimitsAge,
  NOTE,
  noteFor,
  pastNoteTo,
  pointsOf,
  QUERY,
  requestTo,
  uniqueAddress,
} from "../../../test/people"
import { readEverything } from "../../../test/sample-data"
import { blankPicture } from "../../../test/routes"
import { hashText } from "../../tokens"
import { sweepLimitUses } from "../limits/attempts"
import { findBrokenInvariants } from "../invariants"

const api = apiForFile()

const FORMER = { kind: "former", id: null, name: null, photo_url: null }

test("afterwards the whole database holds neither their addresses nor their profile", async () => {
  const { receiver: friend, helper: other, group } = await addPair(api)
  const [email, further, unconfirmed] = times(3, () =>
    uniqueAddress("zebedee.example")
  )
  const contactNote = (sender, address) =>
    sender.post("/notes", pastNoteTo(address, { invitee_name: "Zebedee" }))
  const claimed = await contactNote(friend, email)
  await contactNote(other, further)

  const leaver = await addMember(api, {
    email,
    groups: [group],
    name: "Zebedee Quux",
    headline: "Zebedee's line",
    city: "Zebedeeville",
    skills: ["zebedeeing"],
  })
  await addAddress(api, leaver, further)
  await leaver.post("/invitations/claim", { note_id: claimed.id })
  await leaver.patch("/me", { time_zone: "Antarctica/Troll" })
  const { photo_url } = await leaver.put(
    "/me/photo",
    await blankPicture().png().toBuffer()
  )
  await leaver.post("/devices", { token: "zebedee-phone", platform: "ios" })
  await leaver.post("/queries", { title: "Zebedee asks" })
  await leaver.post(
    `/queries/${(await friend.post("/queries", QUERY)).id}/offers`,
    { message: "Zebedee offers" }
  )
  await leaver.post(
    "/notes",
    pastNoteTo(uniqueAddress(), { text: `${NOTE} Zebedee` })
  )
  await leaver.post("/me/addresses", { email: unconfirmed })
  await leaver.call("POST", `/groups/${(await addGroup(api)).id}/join`, {
    invite_code: "GUESS",
  })
  await acceptedMeeting(leaver, friend)
  await api.as().post("/auth/signup", { email, password: PASSWORD })
  await api
    .as()
    .call("POST", "/auth/login", { email: further, password: "a guess" })
  await leaver.delete("/me")

  async function rowsWith(...traces) {
    const anyTrace = new RegExp(traces.join("|"), "i")
    return Object.entries(await readEverything(api.db)).flatMap(
      ([table, rows]) =>
        rows.filter(row => anyTrace.test(row)).map(row => `${table} ${row}`)
    )
  }
  expect(
    await rowsWith(
      "zebedee",
      "Antarctica",
      "argon2",
      photo_url.split("/").at(-1)
    )
  ).toEqual([])
  // Limits keep hashes, until they expire.
  await letLimitsAge(api, 30 * 24 * 60)
  await sweepLimitUses(api.db, {})
  expect(await rowsWith(...[email, further, leaver.id].map(hashText))).toEqual(
    []
  )
  expect(
    Object.entries(await readEverything(api.db))
      .filter(([, rows]) => rows.join().includes(leaver.id))
      .map(([table]) => table)
      .sort()
  ).toEqual(["meetings", "messages", "notes", "users"])
  expect(await findBrokenInvariants(api.db)).toEqual([])
  expect(await leaver.outcome("GET", "/me")).toBe("401 unauthenticated")
  expect(await friend.outcome("GET", `/users/${leaver.id}`)).toBe(
    "404 not_found"
  )
  expect((await friend.get("/contacts")).items).toEqual([])
})

test("notes stay as a former member's, and others keep their points and endorsements", async () => {
  const [leaver, friend] = await atOnce(2, () => addMember(api))
  await leaver.post("/notes", pastNoteTo(friend, { skills: ["sql"] }))
  await friend.post("/notes", pastNoteTo(leaver, { skills: ["sql"] }))
  await leaver.delete("/me")

  expect(await pointsOf(friend)).toEqual([12])
  expect((await countsOf(friend)).sql).toBe(1)
  expect(
    (await friend.get("/users/me/notes?box=received")).items
  ).toMatchObject([{ sender: FORMER }])
  expect((await friend.get("/users/me/notes?box=sent")).items).toMatchObject([
    { receiver: FORMER },
  ])
  expect((await friend.get("/feed?limit=2")).items).toMatchObject([
    { note: { receiver: FORMER } },
    { note: { sender: FORMER } },
  ])

  const anew = await signInByMail(api, leaver.email)
  expect(await anew.get("/me")).toMatchObject({
    points: 0,
    skills: [],
    profile_complete: false,
  })
  for (const path of [
    "/invitations",
    "/notes?box=received",
    "/meetings?box=incoming",
  ])
    expect((await anew.get(path)).items).toEqual([])
})

test("live meetings are cancelled, the thread still opens, and the badge clears", async () => {
  const { receiver: leaver, helper } = await addPair(api)
  const meetings = [
    await acceptedMeeting(leaver, helper),
    await leaver.post("/meetings", requestTo(helper)),
  ]
  await leaver.delete("/me")

  for (const { id, thread_id } of meetings) {
    expect(
      (await helper.get(`/threads/${thread_id}/messages`)).items
    ).toMatchObject([{ sender_id: null, text: expect.any(String) }])
    expect(await helper.post(`/meetings/${id}/read`)).toMatchObject({
      status: "cancelled",
      receiver: FORMER,
      actions: [],
    })
  }
  expect(await badgeOf(helper)).toBe(0)
  expect(
    (await api.mail.next(helper.email, /cancelled/)).subject
  ).not.toContain("Lena")
})

test("a former member cannot be asked, thanked or found", async () => {
  const { receiver, helper: leaver } = await addPair(api)
  const meeting = await doneMeeting(api, receiver, leaver)
  await leaver.delete("/me")
  expect((await receiver.get(`/meetings/${meeting.id}`)).actions).toEqual([])
  for (const [path, body] of [
    ["/meetings", requestTo(leaver)],
    ["/notes", noteFor(meeting)],
    ["/notes", pastNoteTo(leaver)],
  ]) {
    expect(await receiver.outcome("POST", path, body)).toBe("404 not_found")
  }
  expect((await receiver.get("/connections")).items).toEqual([])
  expect(idsOf(await readAll(receiver, "/search"))).not.toContain(leaver.id)
})

test("an introduction outlives its introducer, and follows a departed helper's meeting", async () => {
  const { introducer, receiver, helper } = await addTrio(api)
  await introducer.post("/intros", introOf(receiver, helper))
  await introducer.delete("/me")
  expect((await receiver.get("/intros")).items).toMatchObject([
    { introducer: FORMER, status: "requested" },
  ])
  await helper.delete("/me")
  expect((await receiver.get("/intros")).items).toMatchObject([
    { helper: FORMER, status: "cancelled" },
  ])
})
