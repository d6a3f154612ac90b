import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { idsOf } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  acceptedMeeting,
  addMember,
  addTrio,
  badgeOf,
  inHours,
  introOf,
  letTimePass,
  pastNoteTo,
  requestTo,
} from "../../../test/people"

const api = apiForFile()

async function introduced() {
  const trio = await addTrio(api)
  const intro = await trio.introducer.post(
    "/intros",
    introOf(trio.receiver, trio.helper, { id: randomUUID() })
  )
  const [{ meeting_id }] = (await trio.helper.get("/intros")).items
  return { ...trio, intro, path: `/meetings/${meeting_id}` }
}

test("an introduction makes an online request with no times, which is not stale", async () => {
  const { introducer, receiver, helper, intro, path } = await introduced()
  expect(
    await introducer.post(
      "/intros",
      introOf(receiver, helper, { id: intro.id })
    )
  ).toEqual(intro)
  expect(await helper.get(path)).toMatchObject({
    source: "intro",
    mode: "online",
    proposed_times: [],
    actions: expect.arrayContaining(["accept"]),
  })
  expect(
    await Promise.all([introducer, receiver, helper].map(badgeOf))
  ).toEqual([0, 1, 1])
})

test("its status mirrors the meeting for those three, and the introducer sees no more", async () => {
  const { introducer, receiver, helper, intro, path } = await introduced()
  expect(
    await helper.outcome("POST", `${path}/accept`, { time: inHours(-1) })
  ).toBe("422 invalid time")
  await helper.post(`${path}/accept`, { time: inHours(5) })
  await helper.patch(path, { place_or_link: "Room 4" })

  expect((await introducer.get("/intros")).items).toEqual([
    { ...intro, status: "accepted", meeting_id: null },
  ])
  for (const member of [receiver, helper])
    expect((await member.get("/intros")).items).toMatchObject([
      { status: "accepted" },
    ])
  expect((await introducer.get("/meetings?box=outgoing")).items).toEqual([])
  expect((await (await addMember(api)).get("/intros")).items).toEqual([])
})

test("once the receiver adds times, the helper must pick one", async () => {
  const { receiver, helper, path } = await introduced()
  const time = inHours(5)
  await receiver.patch(path, { proposed_times: [time] })
  expect(
    await helper.outcome("POST", `${path}/accept`, { time: inHours(6) })
  ).toBe("422 invalid time")
  expect(await helper.outcome("POST", `${path}/accept`, { time })).toBe("200")
})

test("it joins three different people", async () => {
  const { introducer, receiver } = await addTrio(api)
  for (const [one, other] of [
    [receiver, receiver],
    [introducer, receiver],
    [receiver, introducer],
  ]) {
    expect(
      await introducer.outcome("POST", "/intros", introOf(one, other))
    ).toMatch(/^422 invalid/)
  }
})

test.each(["decline", "cancel", "done"])(
  "a pair is introduced again, either way round, only after %s",
  async ending => {
    const { introducer, receiver, helper, path } = await introduced()
    const again = (...pair) =>
      introducer.outcome("POST", "/intros", introOf(...pair))
    if (ending === "done") {
      await letTimePass(
        api,
        await helper.post(`${path}/accept`, { time: inHours(1) })
      )
    }
    expect(await again(receiver, helper)).toBe("403 wrong_state")
    expect(await again(helper, receiver)).toBe("403 wrong_state")
    expect((await introducer.get("/intros")).items).toHaveLength(1)

    await helper.post(`${path}/${ending}`)
    expect(await again(receiver, helper)).toBe("200")
  }
)

test("two live introductions from before that rule both go on", async () => {
  const { introducer, receiver, helper } = await introduced()
  await api.sql("alter table meetings disable trigger check_repeated_intro")
  await introducer.post("/intros", introOf(receiver, helper))
  await api.sql("alter table meetings enable trigger check_repeated_intro")

  for (const { meeting_id } of (await helper.get("/intros")).items)
    await helper.post(`/meetings/${meeting_id}/accept`, { time: inHours(1) })
  expect((await introducer.get("/intros")).items).toMatchObject([
    { status: "accepted" },
    { status: "accepted" },
  ])
})

test.each([
  ["requested", false],
  ["accepted", true],
  ["done", true],
  ["cancelled", false],
])(
  "without a shared group, a meeting that is %s makes a connection: %s",
  async (status, connected) => {
    const { introducer, receiver, helper } = await addTrio(api)
    const meeting =
      status === "requested"
        ? await helper.post("/meetings", requestTo(introducer))
        : await acceptedMeeting(helper, introducer)
    await letTimePass(api, meeting)
    const action = { done: "done", cancelled: "cancel" }[status]
    if (action) await helper.post(`/meetings/${meeting.id}/${action}`)
    await helper.post("/notes", pastNoteTo(introducer))
    await api.sql("delete from memberships where user_id = $1", helper.id)

    expect(idsOf((await introducer.get("/connections?q=maya")).items)).toEqual(
      connected ? [helper.id] : []
    )
    expect(
      await introducer.outcome("POST", "/intros", introOf(receiver, helper))
    ).toBe(connected ? "200" : "403 not_connected")
  }
)
