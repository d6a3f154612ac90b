import { expect, test } from "vitest"
import { atOnce } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  acceptedMeeting,
  addAddress,
  addMember,
  addPair,
  aliasOf,
  doneMeeting,
  letTimePass,
  noteFor,
  pastNoteTo,
  requestTo,
  uniqueAddress,
} from "../../../test/people"

const api = apiForFile()

const CLEAR = { waiting_meeting: null, refusal: null }

function check(sender, person) {
  const query =
    typeof person === "string"
      ? { invitee_email: person }
      : { receiver_id: person.id }
  return sender.get(`/notes/check?${new URLSearchParams(query)}`)
}

async function expectRefusal(sender, person, words) {
  const { refusal } = await check(sender, person)
  expect(refusal.message).toContain(words)
  const { body } = await sender.call("POST", "/notes", pastNoteTo(person))
  expect(body).toEqual(refusal)
}

test("a meeting waits for the receiver's thanks from its time until its note", async () => {
  const { receiver, helper } = await addPair(api)
  await letTimePass(api, await receiver.post("/meetings", requestTo(helper)))
  const { id } = await acceptedMeeting(receiver, helper)
  const waiting = async () => (await check(receiver, helper)).waiting_meeting
  expect(await waiting()).toBeNull()

  await letTimePass(api, { id })
  expect(await waiting()).toMatchObject({ id, done: false })
  await helper.post(`/meetings/${id}/done`)
  expect(await waiting()).toMatchObject({ id, done: true })
  expect(await check(helper, receiver)).toEqual(CLEAR)
  expect(await check(await addMember(api), helper)).toEqual(CLEAR)

  await receiver.post("/notes", noteFor({ id }))
  expect(await check(receiver, helper)).toEqual(CLEAR)
})

test("it gives the refusal that sending would, and the longer wait of two", async () => {
  const [sender, thanked, other] = await atOnce(3, () => addMember(api))
  const email = uniqueAddress()
  await sender.post("/notes", pastNoteTo(thanked))
  await sender.post("/notes", pastNoteTo(email))
  await expectRefusal(sender, aliasOf(email).toUpperCase(), "in 30 days")
  expect(await check(sender, other)).toEqual(CLEAR)
  expect(await sender.get("/notes/check")).toEqual(CLEAR)

  await atOnce(3, () => sender.post("/notes", pastNoteTo(uniqueAddress())))
  await expectRefusal(sender, other, "in 24 hours")
  await expectRefusal(sender, thanked, "in 30 days")
  expect(await sender.get("/notes/check")).toEqual(await check(sender, other))
})

test("it shows whose an address is only where it signs in a helper who awaits thanks", async () => {
  const { receiver: sender, helper } = await addPair(api)
  const further = await addAddress(api, helper)
  await sender.post("/notes", pastNoteTo(helper))
  for (const address of [helper.email, further])
    expect(await check(sender, address)).toEqual(CLEAR)

  const { id } = await doneMeeting(api, sender, helper)
  expect(await check(sender, further)).toEqual(CLEAR)
  expect(await check(sender, helper.email)).toMatchObject({
    waiting_meeting: { id, helper_id: helper.id },
  })

  const email = uniqueAddress()
  await sender.post("/notes", pastNoteTo(email))
  expect(await check(sender, await addMember(api, { email }))).toEqual(CLEAR)
})
