import { describe, expect, test } from "vitest"
import { atOnce } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  acceptedMeeting,
  addAddress,
  addMember,
  addPair,
  countsOf,
  doneMeeting,
  noteFor,
  pastNoteTo,
  pointsOf,
  uniqueAddress,
} from "../../../test/people"
import { rawSql } from "../../../test/raw-sql"
import { findBrokenInvariants } from "../invariants"

const api = apiForFile()
const { rule, insert, change } = rawSql(api)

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
