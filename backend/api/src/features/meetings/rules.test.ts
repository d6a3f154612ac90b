import { describe, expect, test } from "vitest"
import { atOnce, times } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  acceptedMeeting,
  addMember,
  addPair,
  addTrio,
  introOf,
  letTimePass,
  QUERY,
  requestTo,
} from "../../../test/people"
import { rawSql } from "../../../test/raw-sql"

const api = apiForFile()
const { insert, insertMeeting, change } = rawSql(api)

describe("a meeting", () => {
  test.each([
    [{}, "shared_group"],
    [{ source: "query" }, "true_source"],
    [{ source: "intro" }, "true_source"],
    [{ source: "past" }, "meeting_states"],
    [{ source: "past", status: "done" }, "accepted"],
  ])("between strangers with %j: %s", async (more, outcome) => {
    const { receiver, helper } = await addTrio(api)
    expect(await insertMeeting(receiver, helper, more)).toBe(outcome)
  })

  test("within a group starts only as requested, between two people", async () => {
    const { receiver, helper } = await addPair(api)
    for (const status of ["accepted", "declined", "cancelled", "done"]) {
      expect(await insertMeeting(receiver, helper, { status })).toBe(
        "meeting_states"
      )
    }
    expect(await insertMeeting(receiver, receiver)).toBe("two_people")
    expect(await insertMeeting(receiver, helper)).toBe("accepted")
  })

  test("from a query needs that helper's offer on the receiver's open query", async () => {
    const [author, offerer, late, other] = await atOnce(4, () => addMember(api))
    const query = await author.post("/queries", QUERY)
    for (const member of [offerer, late])
      await member.post(`/queries/${query.id}/offers`)
    const source = { source: "query", query_id: query.id }
    expect(await insertMeeting(author, other, source)).toBe("true_source")
    expect(await insertMeeting(other, offerer, source)).toBe("true_source")
    expect(await insertMeeting(offerer, author, source)).toBe("true_source")
    expect(await insertMeeting(author, offerer, source)).toBe("accepted")
    expect(await insertMeeting(author, offerer, source)).toBe(
      "one_meeting_per_offer"
    )
    await author.post(`/queries/${query.id}/close`)
    expect(await insertMeeting(author, late, source)).toBe("query_is_open")
  })

  test("from an introduction needs its own introduction", async () => {
    const { introducer, receiver, helper } = await addTrio(api)
    const other = await addMember(api)
    const intro = await introducer.post("/intros", introOf(receiver, helper))
    const source = { source: "intro", intro_id: intro.id }
    expect(await insertMeeting(receiver, other, source)).toBe("true_source")
    expect(await insertMeeting(receiver, helper, source)).toBe(
      "one_meeting_per_intro"
    )
    expect(
      await insert("intros", {
        introducer_id: other.id,
        ...introOf(receiver, helper),
      })
    ).toBe("introduce_connections")
  })

  test("never changes its people or source", async () => {
    const { receiver, helper, group } = await addPair(api)
    const other = await addMember(api, { groups: [group] })
    const meeting = await receiver.post("/meetings", requestTo(helper))
    for (const assignment of [
      `helper_id = '${other.id}'`,
      `receiver_id = '${other.id}'`,
      "source = 'past'",
    ]) {
      expect(await change("meetings", meeting, assignment)).toBe("true_source")
    }
    expect(
      await insert("messages", {
        thread_id: meeting.thread_id,
        sender_id: other.id,
        text: "Hi",
      })
    ).toBe("thread_is_private")
  })

  test.each([
    [[], ["accepted", "declined", "cancelled"]],
    [["accepted"], ["cancelled", "done"]],
    [["declined"], []],
    [["cancelled"], []],
    [["accepted", "done"], []],
  ])("after %j moves only to %j", async (history, allowed) => {
    const { receiver, helper } = await addPair(api)
    const moveTo = (meeting, status) =>
      change(
        "meetings",
        meeting,
        `status = '${status}', scheduled_at = proposed_times[1]`
      )
    for (const next of [
      "requested",
      "accepted",
      "declined",
      "cancelled",
      "done",
    ]) {
      if (next === (history.at(-1) ?? "requested")) continue
      const meeting = await receiver.post("/meetings", requestTo(helper))
      await letTimePass(api, meeting)
      for (const status of history) await moveTo(meeting, status)
      expect(await moveTo(meeting, next), next).toBe(
        allowed.includes(next) ? "accepted" : "meeting_states"
      )
    }
  })

  test("is accepted for a proposed time, and done only after it", async () => {
    const { receiver, helper } = await addPair(api)
    const meeting = await receiver.post("/meetings", requestTo(helper))
    expect(await change("meetings", meeting, "status = 'accepted'")).toBe(
      "accepted_has_time"
    )
    expect(
      await change(
        "meetings",
        meeting,
        "status = 'accepted', scheduled_at = now()"
      )
    ).toBe("accept_proposed_time")
    expect(
      await change(
        "meetings",
        await acceptedMeeting(receiver, helper),
        "status = 'done'"
      )
    ).toBe("done_after_time")
  })
})

test("deleting a group or a query keeps the meetings that came of it", async () => {
  const { receiver, helper, group } = await addPair(api)
  const query = await receiver.post("/queries", QUERY)
  const offer = await helper.post(`/queries/${query.id}/offers`)
  await acceptedMeeting(receiver, helper, { offer_id: offer.id })
  await acceptedMeeting(receiver, helper)
  await api.sql("delete from groups where id = $1", group.id)
  await api.sql("delete from queries where id = $1", query.id)
  expect((await helper.get("/meetings?box=incoming")).items).toMatchObject(
    times(2, () => ({ status: "accepted" }))
  )
  expect((await receiver.get(`/search?group=${group.id}`)).items).toEqual([])
})
