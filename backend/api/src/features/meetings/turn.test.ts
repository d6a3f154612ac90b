import { expect, test } from "vitest"
import { apiForFile } from "../../../test/api"
import {
  addPair,
  doneMeeting,
  inHours,
  letTimePass,
  noteFor,
  requestTo,
} from "../../../test/people"

const api = apiForFile()

/** The turn as the receiver and the helper are told it, alike in their lists. */
async function turnsOf({ receiver, helper }, { id }) {
  const turns = []
  for (const [member, box] of [
    [receiver, "outgoing"],
    [helper, "incoming"],
  ]) {
    const { turn } = await member.get(`/meetings/${id}`)
    expect((await member.get(`/meetings?box=${box}`)).items).toMatchObject([
      { id, turn },
    ])
    turns.push(turn)
  }
  return turns
}

test("the turn passes between the two, from the request to the thanks", async () => {
  const pair = await addPair(api)
  const { receiver, helper } = pair
  const meeting = await receiver.post("/meetings", requestTo(helper))
  const path = `/meetings/${meeting.id}`
  expect(await turnsOf(pair, meeting)).toEqual(["them", "you"])

  await letTimePass(api, meeting)
  expect(await turnsOf(pair, meeting)).toEqual(["you", "them"])

  const time = inHours(5)
  await receiver.patch(path, { proposed_times: [time] })
  expect(await turnsOf(pair, meeting)).toEqual(["them", "you"])

  await helper.post(`${path}/accept`, { time })
  expect(await turnsOf(pair, meeting)).toEqual([null, null])

  await letTimePass(api, meeting)
  expect(await turnsOf(pair, meeting)).toEqual(["you", "you"])

  await helper.post(`${path}/done`)
  expect(await turnsOf(pair, meeting)).toEqual(["you", null])

  await receiver.post("/notes", noteFor(meeting))
  expect(await turnsOf(pair, meeting)).toEqual([null, null])
})

test.each(["decline", "cancel"])("after %s it is nobody's turn", async end => {
  const pair = await addPair(api)
  const meeting = await pair.receiver.post("/meetings", requestTo(pair.helper))
  await pair.helper.post(`/meetings/${meeting.id}/${end}`)
  expect(await turnsOf(pair, meeting)).toEqual([null, null])
})

test("no thanks are due to a former member", async () => {
  const { receiver, helper } = await addPair(api)
  const { id } = await doneMeeting(api, receiver, helper)
  await helper.delete("/me")
  expect(await receiver.get(`/meetings/${id}`)).toMatchObject({
    turn: null,
    actions: [],
  })
})
