import fc from "fast-check"
import { expect, test } from "vitest"
import { atOnce } from "./answers"
import { apiForFile } from "./api"
import {
  addAddress,
  addGroup,
  addMember,
  introOf,
  letTimePass,
  noteFor,
  pastNoteTo,
  requestTo,
} from "./people"

const api = apiForFile()

const TAGS = ["sql", "hiring", "pricing", "design"]
const NEXT = {
  requested: ["accepted", "declined", "cancelled"],
  accepted: ["done", "cancelled"],
}

const pick = (items, index) => items[index % items.length]

/** Usually by the person whose move it is, so that meetings get far; sometimes by anyone. */
function onMeeting(status, role, act) {
  return ({ members, meetings }, { actor, index, wild }) => {
    const meeting = pick(
      wild ? meetings : meetings.filter(one => one.status === status),
      index
    )
    if (!meeting) return undefined
    return (
      wild ? actor : members.find(member => member.id === meeting[role])
    ).call(...act(meeting, index))
  }
}

const move =
  action =>
  ({ id, time }) => ["POST", `/meetings/${id}/${action}`, { time }]
const someTags = index => TAGS.filter((_, bit) => (index >> bit) % 2)

const ACTIONS = {
  join: ({ groups }, { actor, index }) =>
    actor.call("POST", `/groups/${pick(groups, index).id}/join`, {
      invite_code: "OPEN",
    }),
  leave: ({ groups }, { actor, index }) =>
    actor.call("POST", `/groups/${pick(groups, index).id}/leave`),
  request: (_, { actor, other }) =>
    actor.call("POST", "/meetings", requestTo(other)),
  introduce: ({ members }, { actor, other, index }) =>
    actor.call("POST", "/intros", introOf(other, pick(members, index))),
  accept: onMeeting("requested", "helper_id", move("accept")),
  decline: onMeeting("requested", "helper_id", move("decline")),
  cancel: onMeeting("accepted", "receiver_id", move("cancel")),
  wait: async ({ meetings }) => {
    for (const meeting of meetings.filter(one => one.status === "accepted"))
      await letTimePass(api, meeting)
  },
  done: onMeeting("accepted", "helper_id", move("done")),
  thank: onMeeting("done", "receiver_id", (meeting, index) => [
    "POST",
    "/notes",
    noteFor(meeting, { skills: someTags(index) }),
  ]),
  thankPast: (_, { actor, other, index, wild }) =>
    actor.call(
      "POST",
      "/notes",
      pastNoteTo(wild ? other : other.further, { skills: someTags(index) })
    ),
  claim: async (_, { actor }) => {
    const [note] = (await actor.call("GET", "/invitations")).body.items ?? []
    return (
      note && actor.call("POST", "/invitations/claim", { note_id: note.id })
    )
  },
  editSkills: (_, { actor, index }) =>
    actor.call("PUT", "/users/me", { name: "Sam", skills: someTags(index) }),
  deleteNote: async (_, { actor }) => {
    await api.sql(
      "delete from notes where id = (select id from notes where sender_id = $1 order by created_at limit 1)",
      actor.id
    )
  },
  deleteAccount: (_, { actor, wild }) =>
    wild ? actor.call("DELETE", "/me") : undefined,
}

const OFTEN = ["request", "accept", "wait", "done", "thank"]
const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), ...OFTEN, ...OFTEN),
  actor: fc.nat(3),
  other: fc.nat(3),
  index: fc.nat(15),
  wild: fc.constantFrom(false, false, false, true),
})

async function addWorld() {
  const groups = await atOnce(2, () => addGroup(api, { code: "OPEN" }))
  const members = await atOnce(4, async index => {
    const member = await addMember(api, {
      groups: [[groups[0]], groups, groups, [groups[1]]][index],
    })
    return { ...member, further: await addAddress(api, member) }
  })
  return { groups, members, meetings: [] }
}

const ours = ({ members }, column) =>
  `${column} in (${members.map(({ id }) => `'${id}'`)})`

async function readMeetings(world) {
  return api.sql(`
    select id, status, source, receiver_id, helper_id,
      to_json(coalesce(proposed_times[1], now() + interval '1 day')) #>> '{}' as time,
      exists (select from memberships one join memberships other using (group_id)
        where one.user_id = receiver_id and other.user_id = helper_id) as share_group
    from meetings where ${ours(world, "receiver_id")} order by created_at, id`)
}

function expectAllowedChanges(before, after) {
  for (const { id, status, source, share_group } of after) {
    const old = before.find(meeting => meeting.id === id)
    if (old) {
      expect([old.status, ...(NEXT[old.status] ?? [])]).toContain(status)
    } else {
      expect(status).toBe(source === "past" ? "done" : "requested")
      expect(source !== "direct" || share_group, "a shared group").toBe(true)
    }
  }
}

async function expectTrueTotals(world) {
  expect(
    await api.sql(`
    select id, points::text as total from users where ${ours(world, "id")} and (
      points <> (select coalesce(sum(amount), 0) from point_events where user_id = users.id)
      or points <> case when deleted_at is not null then 0 else
        2 * (select count(*) from notes where sender_id = users.id)
        + 10 * (select count(*) from notes where receiver_id = users.id) end)
    union all
    select user_id, tag from skills where ${ours(world, "user_id")} and endorse_count <> (
      select count(*) from endorsements join notes on notes.id = note_id
      where receiver_id = user_id and endorsements.tag = skills.tag)`)
  ).toEqual([])
}

test("random actions by several members keep the invariants after every step", async () => {
  const succeeded = new Set()
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 60, maxLength: 60 }),
      async steps => {
        const world = await addWorld()
        for (const { action, actor, other, ...choices } of steps) {
          const answer = await ACTIONS[action](world, {
            ...choices,
            actor: world.members[actor],
            other: world.members[other],
          })
          expect(answer?.status ?? 200, action).toBeLessThan(500)
          if (answer?.status === 200) succeeded.add(action)

          const meetings = await readMeetings(world)
          expectAllowedChanges(world.meetings, meetings)
          await expectTrueTotals(world)
          world.meetings = meetings
        }
      }
    ),
    { seed: 2027, numRuns: 12, endOnFailure: true }
  )
  // A run in which nothing succeeds would prove nothing.
  expect(Object.keys(ACTIONS).filter(action => !succeeded.has(action))).toEqual(
    ["wait", "deleteNote"]
  )
})
