import { describe, expect, test } from "vitest"
import { atOnce, idsOf, readAll } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  acceptedMeeting,
  addPair,
  badgeOf,
  doneMeeting,
  inHours,
  letTimePass,
  requestTo,
} from "../../../test/people"

const api = apiForFile()

/** "due" is accepted with its time passed; "stale" is requested with all times passed. */
async function meetingIn(state) {
  const pair = await addPair(api)
  const { receiver, helper } = pair
  const { id } = ["accepted", "due", "done"].includes(state)
    ? await acceptedMeeting(receiver, helper)
    : await receiver.post("/meetings", requestTo(helper))
  const path = `/meetings/${id}`
  if (["stale", "due", "done"].includes(state)) await letTimePass(api, { id })
  const last = { declined: "decline", cancelled: "cancel", done: "done" }[state]
  if (last) await helper.post(`${path}/${last}`)
  return { ...pair, path, meeting: await helper.get(path) }
}

const NO = "403 wrong_state"
const NOT_YOU = "403 forbidden"
const ACTIONS = ["accept", "decline", "cancel", "done"]

// What each action leads to, in the order of ACTIONS.
const MOVES = [
  ["requested", "helper", ["accepted", "declined", "cancelled", NO]],
  ["requested", "receiver", [NOT_YOU, NOT_YOU, "cancelled", NO]],
  ["stale", "helper", [NO, "declined", "cancelled", NO]],
  ["accepted", "helper", ["accepted", NO, "cancelled", NO]],
  ["accepted", "receiver", [NOT_YOU, NOT_YOU, "cancelled", NO]],
  ["due", "helper", ["accepted", NO, "cancelled", "done"]],
  ["due", "receiver", [NOT_YOU, NOT_YOU, "cancelled", "done"]],
  ["declined", "helper", [NO, "declined", NO, NO]],
  ["cancelled", "helper", [NO, NO, "cancelled", NO]],
  ["done", "helper", [NO, NO, NO, "done"]],
]

test.each(MOVES)(
  "from %s, the %s's accept, decline, cancel and done give %j",
  async (state, who, expected) => {
    const results = []
    for (const action of ACTIONS) {
      const scene = await meetingIn(state)
      const { status, body } = await scene[who].call(
        "POST",
        `${scene.path}/${action}`,
        { time: scene.meeting.proposed_times[0] }
      )
      results.push(status === 200 ? body.status : `${status} ${body.code}`)
      if (status !== 200 || body.status === scene.meeting.status) {
        expect(await scene.helper.get(scene.path)).toEqual(scene.meeting)
      }
    }
    expect(results).toEqual(expected)
  }
)

test.each([
  ["requested", ["cancel", "propose"], ["accept", "cancel", "decline"]],
  ["stale", ["cancel", "propose"], ["cancel", "decline"]],
  ["accepted", ["cancel"], ["cancel"]],
  ["due", ["cancel", "done"], ["cancel", "done"]],
  ["done", ["thank"], []],
  ["declined", [], []],
  ["cancelled", [], []],
])(
  "a %s meeting offers the receiver %j and the helper %j",
  async (state, toReceiver, toHelper) => {
    const { receiver, path, meeting } = await meetingIn(state)
    expect((await receiver.get(path)).actions.sort()).toEqual(toReceiver)
    expect(meeting.actions.sort()).toEqual(toHelper)
  }
)

test("accept takes one proposed time, and never another afterwards", async () => {
  const { helper, path, meeting } = await meetingIn("requested")
  const [first, second] = meeting.proposed_times
  expect(
    await helper.outcome("POST", `${path}/accept`, { time: inHours(5) })
  ).toBe("422 invalid time")
  expect(await helper.post(`${path}/accept`, { time: second })).toMatchObject({
    status: "accepted",
    scheduled_at: second,
  })
  expect(await helper.outcome("POST", `${path}/accept`, { time: first })).toBe(
    NO
  )
})

test("of times that partly passed, only one still ahead is accepted", async () => {
  const { helper, path, meeting } = await meetingIn("requested")
  const [passed, ahead] = [inHours(-1), inHours(3)]
  await api.sql(
    "update meetings set proposed_times = array[$2::timestamptz, $3::timestamptz] where id = $1",
    meeting.id,
    passed,
    ahead
  )
  expect(await badgeOf(helper)).toBe(1)
  expect(await helper.outcome("POST", `${path}/accept`, { time: passed })).toBe(
    NO
  )
  expect(await helper.outcome("POST", `${path}/accept`, { time: ahead })).toBe(
    "200"
  )
})

test.each([
  ["requested", "200", "200"],
  ["stale", "200", "200"],
  ["accepted", NO, "200"],
  ["declined", NO, NO],
  ["cancelled", NO, NO],
  ["done", NO, NO],
])(
  "while %s, new times give %s and a new place gives %s",
  async (state, newTimes, newPlace) => {
    const { receiver, helper, path } = await meetingIn(state)
    const proposal = { proposed_times: [inHours(7)] }
    expect(await helper.outcome("PATCH", path, proposal)).toBe(NOT_YOU)
    expect(await receiver.outcome("PATCH", path, proposal)).toBe(newTimes)
    expect(await receiver.outcome("PATCH", path, { mode: "phone" })).toBe(
      newPlace
    )
    expect(
      await helper.outcome("PATCH", path, { place_or_link: "Room 4" })
    ).toBe(newPlace)
  }
)

test("a change keeps what it leaves out, and replaced times cannot be accepted", async () => {
  const { receiver, helper, path, meeting } = await meetingIn("requested")
  const proposed_times = [inHours(7)]
  await helper.patch(path, { mode: "in_person", place_or_link: "Room 4" })
  expect(await receiver.patch(path, { proposed_times })).toMatchObject({
    proposed_times,
    mode: "in_person",
    place_or_link: "Room 4",
  })
  expect(
    (await receiver.patch(path, { place_or_link: null })).place_or_link
  ).toBeNull()
  expect(
    await receiver.outcome("PATCH", path, { proposed_times: [inHours(-1)] })
  ).toBe("422 invalid proposed_times")
  expect(
    await helper.outcome("POST", `${path}/accept`, {
      time: meeting.proposed_times[0],
    })
  ).toBe("422 invalid time")
})

describe("the badge", () => {
  test("counts each meeting with news once, for the person who did not cause it", async () => {
    const { receiver, helper, path, meeting } = await meetingIn("requested")
    const badges = () => Promise.all([receiver, helper].map(badgeOf))
    expect(await badges()).toEqual([0, 1])
    await receiver.patch(path, { mode: "phone" })
    expect(await badges()).toEqual([0, 1])
    expect((await helper.post(`${path}/read`)).unread).toBe(false)

    const time = meeting.proposed_times[0]
    await helper.post(`${path}/accept`, { time })
    expect(await badges()).toEqual([1, 0])
    await receiver.post(`${path}/read`)
    await helper.post(`${path}/accept`, { time })
    await helper.patch(path, { mode: "phone" })
    expect(await badges()).toEqual([0, 0])
    await receiver.post(`${path}/cancel`)
    expect(await badges()).toEqual([0, 1])
  })

  test("drops a stale request until it has new times", async () => {
    const { receiver, helper, path, meeting } = await meetingIn("stale")
    expect(meeting.status).toBe("requested")
    expect(await badgeOf(helper)).toBe(0)
    await receiver.patch(path, { proposed_times: [inHours(7)] })
    expect(await badgeOf(helper)).toBe(1)
    expect((await helper.get(path)).actions).toContain("accept")
  })
})

test("lists put what waits for the viewer first, at any page size", async () => {
  const { receiver, helper } = await addPair(api)
  const waiting = await receiver.post("/meetings", requestTo(helper))
  const unthanked = await doneMeeting(api, receiver, helper)
  const ahead = await acceptedMeeting(receiver, helper)
  const ended = await atOnce(3, () =>
    receiver.post("/meetings", requestTo(helper))
  )
  for (const { id } of ended) await helper.post(`/meetings/${id}/decline`)
  const all = idsOf([waiting, unthanked, ahead, ...ended]).sort()

  for (const [member, box, first] of [
    [helper, "incoming", waiting],
    [receiver, "outgoing", unthanked],
  ]) {
    const listed = idsOf(await readAll(member, `/meetings?box=${box}`))
    expect(listed[0]).toBe(first.id)
    expect(listed.toSorted()).toEqual(all)
    expect(idsOf(await readAll(member, `/meetings?box=${box}`, 1))).toEqual(
      listed
    )
  }
})

test("changes to a meeting are limited, since each sends mail", async () => {
  const { receiver, helper } = await addPair(api)
  const path = `/meetings/${(await acceptedMeeting(receiver, helper)).id}`
  for (let room = 1; room <= 10; room++) {
    await receiver.patch(path, { place_or_link: `Room ${room}` })
  }
  const change = { place_or_link: "The roof" }
  expect(await receiver.outcome("PATCH", path, change)).toBe("429 rate_limited")
  expect(await helper.patch(path, change)).toMatchObject(change)
})
