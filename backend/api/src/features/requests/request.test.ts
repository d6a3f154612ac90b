import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import { atOnce, idsOf, tally, times } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  addMember,
  addPair,
  addTrio,
  inHours,
  letTimePass,
  noteFor,
  pointsOf,
  requestTo,
} from "../../../test/people"

const api = apiForFile()

describe("the shared-group rule", () => {
  test("a shared group allows a request, whose message opens the thread", async () => {
    const { receiver, helper } = await addPair(api)
    const request = requestTo(helper, { place_or_link: " Room 4 " })
    const meeting = await receiver.post("/meetings", request)

    expect(meeting).toMatchObject({
      receiver: { kind: "member", id: receiver.id },
      helper: { id: helper.id, name: "Maya Okafor" },
      status: "requested",
      source: "direct",
      proposed_times: request.proposed_times,
      scheduled_at: null,
      place_or_link: "Room 4",
      note_id: null,
    })
    expect(
      (await helper.get(`/threads/${meeting.thread_id}/messages`)).items
    ).toMatchObject([{ sender_id: receiver.id, text: request.message }])
    expect(idsOf((await helper.get("/meetings?box=incoming")).items)).toEqual([
      meeting.id,
    ])
    expect(idsOf((await receiver.get("/meetings?box=outgoing")).items)).toEqual(
      [meeting.id]
    )
    expect((await receiver.get("/meetings?box=incoming")).items).toEqual([])
  })

  test.each([
    [{}, "403 no_shared_group"],
    [{ source: "intro", intro_id: randomUUID() }, "403 no_shared_group"],
    [{ source: "past", status: "done" }, "403 no_shared_group"],
    [{ offer_id: randomUUID() }, "403 forbidden"],
  ])("no shared group blocks a request, case %#", async (forged, outcome) => {
    const { receiver, helper } = await addTrio(api)
    expect((await receiver.get(`/users/${helper.id}`)).can_request).toBe(false)
    expect(
      await receiver.outcome("POST", "/meetings", requestTo(helper, forged))
    ).toBe(outcome)
  })

  test.each(["receiver", "helper"])(
    "when the %s leaves, new requests stop and old ones go on",
    async leaver => {
      const pair = await addPair(api)
      const { receiver, helper, group } = pair
      const meeting = await receiver.post("/meetings", requestTo(helper))
      await pair[leaver].post(`/groups/${group.id}/leave`)

      expect(
        await receiver.outcome("POST", "/meetings", requestTo(helper))
      ).toBe("403 no_shared_group")
      await helper.post(`/meetings/${meeting.id}/accept`, {
        time: meeting.proposed_times[0],
      })
      await letTimePass(api, meeting)
      await helper.post(`/meetings/${meeting.id}/done`)
      await receiver.post("/notes", noteFor(meeting))
      expect(await pointsOf(receiver, helper)).toEqual([2, 10])
      expect(
        await receiver.outcome("POST", "/meetings", requestTo(helper))
      ).toBe("403 no_shared_group")
    }
  )
})

describe("a request", () => {
  test.each([
    ["no time", { proposed_times: [] }, "proposed_times"],
    [
      "four times",
      { proposed_times: [1, 2, 3, 4].map(inHours) },
      "proposed_times",
    ],
    [
      "a past time",
      { proposed_times: [inHours(5), inHours(-1)] },
      "proposed_times",
    ],
    [
      "a time over a year ahead",
      { proposed_times: [inHours(367 * 24)] },
      "proposed_times",
    ],
    [
      "a time with no offset",
      { proposed_times: [inHours(30).slice(0, -1)] },
      "proposed_times",
    ],
    [
      "one instant in two zones",
      {
        proposed_times: ["T12:00:00Z", "T14:00:00+02:00"].map(
          time => inHours(72).slice(0, 10) + time
        ),
      },
      "proposed_times",
    ],
    ["a blank message", { message: " \n " }, "message"],
    ["an unknown mode", { mode: "carrier" }, "mode"],
  ])("is invalid with %s", async (_, fields, field) => {
    const { receiver, helper } = await addPair(api)
    expect(
      await receiver.outcome("POST", "/meetings", requestTo(helper, fields))
    ).toBe(`422 invalid ${field}`)
  })

  test("goes to another member who has a profile", async () => {
    const { receiver, group } = await addPair(api)
    const unnamed = await addMember(api, { name: null, groups: [group] })
    const to = helper =>
      receiver.outcome("POST", "/meetings", requestTo(helper))
    expect(await to(receiver)).toBe("422 invalid helper_id")
    expect(await to(unnamed)).toBe("404 not_found")
    expect(await to({ id: randomUUID() })).toBe("404 not_found")
  })

  test("keeps the instant whatever its offset, and names the other person's zone", async () => {
    const { receiver, helper } = await addPair(api)
    await receiver.patch("/me", { time_zone: "America/New_York" })
    await helper.patch("/me", { time_zone: "Europe/Berlin" })
    const day = inHours(364 * 24).slice(0, 10)
    const meeting = await receiver.post(
      "/meetings",
      requestTo(helper, { proposed_times: [`${day}T09:00:00-04:00`] })
    )
    expect(meeting).toMatchObject({
      proposed_times: [`${day}T13:00:00.000Z`],
      other_time_zone: "Europe/Berlin",
    })
    expect(
      await helper.post(`/meetings/${meeting.id}/accept`, {
        time: `${day}T14:00:00+01:00`,
      })
    ).toMatchObject({
      scheduled_at: `${day}T13:00:00.000Z`,
      other_time_zone: "America/New_York",
    })
  })

  test("sent six times is one meeting, one message and one of the day's ten", async () => {
    const { receiver, helper } = await addPair(api)
    const request = requestTo(helper, { id: randomUUID() })
    const answers = await atOnce(6, () => receiver.post("/meetings", request))
    expect(idsOf(answers)).toEqual(times(6, () => request.id))
    expect(
      (await receiver.get(`/threads/${answers[0].thread_id}/messages`)).items
    ).toHaveLength(1)

    const more = await atOnce(10, () =>
      receiver.outcome("POST", "/meetings", requestTo(helper))
    )
    expect(tally(more)).toEqual({ 200: 9, "429 rate_limited": 1 })
    expect((await receiver.post("/meetings", request)).id).toBe(request.id)
  })

  test("repeated after a leave gives the first result, but only to its sender", async () => {
    const { receiver, helper, group } = await addPair(api)
    const request = requestTo(helper, { id: randomUUID() })
    const first = await receiver.post("/meetings", request)
    const other = await addMember(api, { groups: [group] })
    await receiver.post(`/groups/${group.id}/leave`)
    expect((await receiver.post("/meetings", request)).thread_id).toBe(
      first.thread_id
    )
    expect(await other.outcome("POST", "/meetings", request)).toBe(
      "422 invalid id"
    )
  })
})
