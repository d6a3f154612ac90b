import { expect, test, vi } from "vitest"
import { atOnce, readAll, tally } from "./answers"
import { apiForFile } from "./api"
import { tokenIn } from "./mailbox"
import {
  addAddress,
  addGroup,
  addMember,
  addPair,
  countsOf,
  doneMeeting,
  introOf,
  noteFor,
  pastNoteTo,
  pointsOf,
  QUERY,
  requestTo,
  uniqueAddress,
} from "./people"
import { PATIENCE } from "./sockets"
import { findBrokenInvariants } from "../src/features/invariants"

const api = apiForFile()

const ROUNDS = 10

/** Runs a race several times over, since one run shows only one order. */
async function rounds(race) {
  for (let round = 0; round < ROUNDS; round++) await race()
  expect(await findBrokenInvariants(api.db)).toEqual([])
}

/** Sends a request while `statement` is uncommitted, and commits once the request waits for it. */
async function behind(statement, params, send) {
  let answer
  await api.db.transaction(async tx => {
    await tx.query(statement, params)
    answer = send()
    await vi.waitFor(async () => {
      const waiting = await api.sql(
        "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
      )
      expect(waiting).not.toEqual([])
    }, PATIENCE)
  })
  return answer
}

test("50 requests at once from one member give exactly 10", async () => {
  const { receiver, group } = await addPair(api)
  const helpers = await atOnce(5, () => addMember(api, { groups: [group] }))
  const outcomes = await atOnce(50, index =>
    receiver.outcome("POST", "/meetings", requestTo(helpers[index % 5]))
  )
  expect(tally(outcomes)).toEqual({ 200: 10, "429 rate_limited": 40 })
  expect(await readAll(receiver, "/meetings?box=outgoing")).toHaveLength(10)
})

test("of six introductions of one pair at once, one is made", () =>
  rounds(async () => {
    const { receiver, helper, group } = await addPair(api)
    const introducers = await atOnce(6, () =>
      addMember(api, { groups: [group] })
    )
    const outcomes = await atOnce(6, index =>
      introducers[index].outcome(
        "POST",
        "/intros",
        index % 2 ? introOf(receiver, helper) : introOf(helper, receiver)
      )
    )
    expect(tally(outcomes)).toEqual({ 200: 1, "403 wrong_state": 5 })
  }))

test("accept racing cancel never revives a meeting", () =>
  rounds(async () => {
    const { receiver, helper } = await addPair(api)
    const { id, proposed_times } = await receiver.post(
      "/meetings",
      requestTo(helper)
    )
    const [accept] = await Promise.all([
      helper.outcome("POST", `/meetings/${id}/accept`, {
        time: proposed_times[0],
      }),
      receiver.post(`/meetings/${id}/cancel`),
    ])
    expect(["200", "403 wrong_state"]).toContain(accept)
    expect((await helper.get(`/meetings/${id}`)).status).toBe("cancelled")
  }))

test.each([
  ["status = 'cancelled'", "403 wrong_state"],
  ["proposed_times = array[now() + interval '5 hours']", "422 invalid time"],
  ["status = 'accepted', scheduled_at = proposed_times[2]", "403 wrong_state"],
])("an accept that waits behind %s gives %s", async (assignment, outcome) => {
  const { receiver, helper } = await addPair(api)
  const { id, proposed_times } = await receiver.post(
    "/meetings",
    requestTo(helper)
  )
  const accept = () =>
    helper.outcome("POST", `/meetings/${id}/accept`, {
      time: proposed_times[0],
    })
  expect(
    await behind(
      `update meetings set ${assignment} where id = $1`,
      [id],
      accept
    )
  ).toBe(outcome)
})

test.each(["receiver", "helper"])(
  "a request racing the %s's leave is refused once the leave is first",
  async leaver => {
    const pair = await addPair(api)
    const request = () =>
      pair.receiver.outcome("POST", "/meetings", requestTo(pair.helper))
    expect(
      await behind(
        "delete from memberships where user_id = $1",
        [pair[leaver].id],
        request
      )
    ).toBe("403 no_shared_group")
  }
)

test("a join racing the operator's removal is refused", async () => {
  const group = await addGroup(api, { code: "OPEN" })
  const member = await addMember(api)
  const join = () =>
    member.outcome("POST", `/groups/${group.id}/join`, { invite_code: "OPEN" })
  expect(
    await behind("select remove_member($1, $2)", [group.id, member.email], join)
  ).toBe("403 cannot_join")
})

test("20 notes at once for one meeting give one", async () => {
  const { receiver, helper } = await addPair(api)
  const note = noteFor(await doneMeeting(api, receiver, helper), {
    skills: ["sql"],
  })
  expect(
    tally(await atOnce(20, () => receiver.outcome("POST", "/notes", note)))
  ).toEqual({ 200: 1, "403 already_thanked": 19 })
  expect(await pointsOf(receiver, helper)).toEqual([2, 10])
  expect((await countsOf(helper)).sql).toBe(1)
})

test("mutual thanks never deadlock", () =>
  rounds(async () => {
    const members = await atOnce(4, () => addMember(api))
    await Promise.all(
      members.flatMap(sender =>
        members
          .filter(other => other !== sender)
          .map(other =>
            sender.post(
              "/notes",
              pastNoteTo(other, { skills: ["sql", "design"] })
            )
          )
      )
    )
    expect(await pointsOf(...members)).toEqual([36, 36, 36, 36])
  }))

test("racing claims give 10 once", () =>
  rounds(async () => {
    const [sender, invitee] = await atOnce(2, () => addMember(api))
    const note = await sender.post(
      "/notes",
      pastNoteTo(await addAddress(api, invitee), { skills: ["juggling"] })
    )
    await atOnce(8, () =>
      invitee.post("/invitations/claim", { note_id: note.id })
    )
    expect(await pointsOf(invitee)).toEqual([10])
    expect((await countsOf(invitee)).juggling).toBe(1)
  }))

test("two accounts confirming one address at once do not both get it", async () => {
  const members = await atOnce(2, () => addMember(api))
  const email = uniqueAddress()
  const tokens = []
  for (const member of members) {
    await member.post("/me/addresses", { email })
    tokens.push(tokenIn(await api.mail.next(email)))
  }
  const outcomes = await atOnce(2, index =>
    members[index].outcome("POST", "/me/addresses/confirm", {
      token: tokens[index],
    })
  )
  expect(outcomes.sort()).toEqual(["200", "403 forbidden"])
})

test("a profile saved during the account's deletion is refused", async () => {
  const member = await addMember(api)
  const save = () =>
    member.outcome("PUT", "/users/me", { name: "Back Again", skills: ["sql"] })
  expect(
    await behind("select delete_account($1)", [member.email], save)
  ).toMatch(/^40[14] /)
})

test("deleting an account amid other writes fails none and leaves no live meeting", () =>
  rounds(async () => {
    const { receiver, helper, group } = await addPair(api)
    const done = await doneMeeting(api, receiver, helper)
    const open = await helper.post("/meetings", requestTo(receiver))
    const query = await helper.post("/queries", QUERY)
    const theirs = await receiver.post("/queries", QUERY)
    const waiting = await helper.post(
      "/notes",
      pastNoteTo(await addAddress(api, receiver))
    )
    const outcomes = await Promise.all([
      receiver.outcome("POST", "/meetings", requestTo(helper)),
      receiver.outcome("POST", "/notes", noteFor(done, { skills: ["sql"] })),
      helper.outcome("POST", `/queries/${theirs.id}/offers`),
      helper.outcome("POST", "/queries", QUERY),
      helper.outcome("DELETE", "/me"),
      receiver.outcome("POST", `/meetings/${open.id}/accept`, {
        time: open.proposed_times[0],
      }),
      receiver.outcome("POST", `/queries/${query.id}/offers`),
      receiver.outcome("POST", "/invitations/claim", { note_id: waiting.id }),
      receiver.outcome("POST", `/groups/${group.id}/leave`),
    ])
    expect(outcomes.join()).not.toMatch(/5\d\d/)
    expect(
      await api.sql(
        "select id from meetings where $1 in (receiver_id, helper_id) and status in ('requested', 'accepted')",
        helper.id
      )
    ).toEqual([])
  }))
