import { describe, expect, test } from "vitest"
import { atOnce, ruleAgainst, times } from "./answers"
import { apiForFile } from "./api"
import {
  acceptedMeeting,
  addAddress,
  addMember,
  addPair,
  addTrio,
  countsOf,
  doneMeeting,
  introOf,
  letTimePass,
  noteFor,
  pastNoteTo,
  pointsOf,
  QUERY,
  requestTo,
  uniqueAddress,
} from "./people"
import { findBrokenInvariants } from "../src/features/invariants"

// The operator works in SQL, so the database itself must hold the rules.
const api = apiForFile()

const rule = (text, ...params) => ruleAgainst(api, text, ...params)

function insert(table, row) {
  const columns = Object.keys(row)
  const slots = columns.map((_, index) => `$${index + 1}`)
  return rule(
    `insert into ${table} (${columns}) values (${slots})`,
    ...Object.values(row)
  )
}

const insertMeeting = (receiver, helper, more) =>
  insert("meetings", {
    receiver_id: receiver.id,
    helper_id: helper.id,
    mode: "online",
    ...more,
  })
const change = (table, { id }, assignment) =>
  rule(`update ${table} set ${assignment} where id = $1`, id)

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

describe("a note", () => {
  async function thanked() {
    const { receiver, helper } = await addPair(api)
    const meeting = await doneMeeting(api, receiver, helper)
    const note = await receiver.post(
      "/notes",
      noteFor(meeting, { skills: ["sql", "design"] })
    )
    return { receiver, helper, meeting, note }
  }

  test("is one to a done meeting, from the person helped to the helper", async () => {
    const { receiver, helper } = await addPair(api)
    const note = {
      ...noteFor(await doneMeeting(api, receiver, helper)),
      sender_id: receiver.id,
      receiver_id: helper.id,
    }
    const early = await acceptedMeeting(receiver, helper)
    expect(await insert("notes", { ...note, meeting_id: early.id })).toBe(
      "thank_when_done"
    )
    expect(await insert("notes", { ...note, meeting_id: null })).toBe(
      "note_needs_meeting"
    )
    expect(
      await insert("notes", {
        ...note,
        sender_id: helper.id,
        receiver_id: receiver.id,
      })
    ).toBe("receiver_thanks_helper")
    expect(await insert("notes", note)).toBe("accepted")
    expect(await insert("notes", note)).toBe("one_note_per_meeting")
    expect(await pointsOf(receiver, helper)).toEqual([2, 10])
  })

  test("cannot be moved to someone else", async () => {
    const { note, receiver, helper } = await thanked()
    const other = await addMember(api)
    for (const assignment of [
      `receiver_id = '${other.id}'`,
      `sender_id = '${other.id}'`,
      "receiver_id = null",
    ]) {
      expect(await change("notes", note, assignment)).toBe("note_is_fixed")
    }
    const waiting = await receiver.post("/notes", pastNoteTo(uniqueAddress()))
    expect(await change("notes", waiting, `receiver_id = '${helper.id}'`)).toBe(
      "claim_needs_address"
    )
  })

  test("endorses at most three distinct skills of its receiver, and counts follow edits", async () => {
    const { note, helper } = await thanked()
    const endorse = tag => insert("endorsements", { note_id: note.id, tag })
    expect(await endorse("juggling")).toBe("endorse_own_skills")
    expect(await endorse("sql")).toBe("endorsements_note_id_tag_pk")
    expect(await endorse("pricing")).toBe("accepted")
    expect(await endorse("hiring")).toBe("three_endorsements")
    await api.sql(
      "update endorsements set tag = 'hiring' where note_id = $1 and tag = 'sql'",
      note.id
    )
    await api.sql(
      "delete from endorsements where note_id = $1 and tag = 'design'",
      note.id
    )
    await api.sql(
      "update skills set endorse_count = 99 where user_id = $1",
      helper.id
    )
    expect(await countsOf(helper)).toEqual({
      sql: 0,
      design: 0,
      pricing: 1,
      hiring: 1,
    })
  })

  test("keeps points true against edits by hand", async () => {
    const { note, receiver, helper } = await thanked()
    await change("users", helper, "points = 500")
    expect(
      await insert("point_events", {
        user_id: helper.id,
        note_id: note.id,
        amount: 10,
        reason: "received",
      })
    ).toBe("points_once_per_note")
    expect(
      await rule(
        "update point_events set amount = 50 where note_id = $1",
        note.id
      )
    ).toBe("points_match_reason")
    await change(
      "notes",
      note,
      "text = 'Edited by the operator, at length.', receiver_id = receiver_id"
    )
    expect(await pointsOf(receiver, helper)).toEqual([2, 10])
  })

  test("takes its points and counts along when deleted, whatever its kind", async () => {
    const { receiver, helper, meeting } = await thanked()
    await receiver.post(
      "/notes",
      pastNoteTo(uniqueAddress(), { skills: ["sql"] })
    )
    const [other, kept] = await atOnce(2, () => addMember(api))
    const claimed = await other.post(
      "/notes",
      pastNoteTo(await addAddress(api, helper), { skills: ["sql"] })
    )
    await helper.post("/invitations/claim", { note_id: claimed.id })
    await receiver.post("/notes", pastNoteTo(helper, { skills: ["sql"] }))
    await kept.post("/notes", pastNoteTo(helper, { skills: ["sql"] }))
    expect(await pointsOf(receiver, other, helper)).toEqual([6, 2, 40])

    await api.sql(
      "delete from notes where sender_id in ($1, $2)",
      receiver.id,
      other.id
    )
    expect(await pointsOf(receiver, other, helper)).toEqual([0, 0, 10])
    expect(await countsOf(helper)).toMatchObject({ sql: 1, design: 0 })
    expect((await receiver.get("/meetings?box=outgoing")).items).toMatchObject([
      { id: meeting.id, note_id: null },
    ])
    expect(await findBrokenInvariants(api.db)).toEqual([])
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

test("tags typed in the console are cleaned as the API cleans them", async () => {
  const [sender, helper] = [await addMember(api), await addMember(api)]
  const typed = " CAFE\u0301 \t Économie "
  const note = await sender.post("/notes", pastNoteTo(helper))
  await api.sql(
    "insert into skills (user_id, tag) values ($1, $2)",
    helper.id,
    typed
  )
  await api.sql("insert into endorsements values ($1, $2)", note.id, typed)
  expect(await countsOf(helper)).toMatchObject({ "café économie": 1 })
  expect(
    await api.sql(
      "insert into queries (author_id, title, tags) values ($1, 'Who knows?', array['SQL', $2, 'sql']) returning to_json(tags) as tags",
      sender.id,
      typed
    )
  ).toEqual([{ tags: ["sql", "café économie"] }])
})

test.each([
  [" @Harbor.Example ", "accepted"],
  ["https://harbor.example/", "one_domain"],
  ["harbor.example, quay.example", "one_domain"],
  ["*.harbor.example", "one_domain"],
  ["mia@harbor.example", "one_domain"],
])("a group's domain typed as %j: %s", async (domain, outcome) => {
  expect(
    await ruleAgainst(
      api,
      "insert into groups (name, kind, email_domain) values ('A', 'school', $1)",
      domain
    )
  ).toBe(outcome)
})
