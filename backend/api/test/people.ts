import { randomUUID } from "node:crypto"
import { openSession } from "../src/features/auth/sessions"

export const NOTE = "Thank you for taking the time to meet me."

export function uniqueAddress(domain = "people.example") {
  return `${randomUUID().slice(0, 13)}@${domain}`
}

export function aliasOf(email, suffix = "2") {
  return email.replace("@", `+${suffix}@`)
}

export function inHours(hours) {
  return new Date(Date.now() + hours * 3_600_000).toISOString()
}

export async function addGroup(
  api,
  { name = "Harbor Labs", domain = null, code = null } = {}
) {
  const [group] = await api.sql(
    "insert into groups (name, kind, email_domain, invite_code) values ($1, 'company', $2, $3) returning *",
    name,
    domain,
    code
  )
  return group
}

/** A signed-in, made-up member, without the wait for mail. `name: null` leaves the profile empty. */
export async function addMember(
  api,
  { email = uniqueAddress(), groups = [], ...profile } = {}
) {
  const [{ id }] = await api.sql(
    "insert into users (email) values ($1) returning id",
    email
  )
  const { token } = await openSession(api.db, id)
  const member = { ...api.as(token), id, email }
  if (profile.name !== null) {
    await member.put("/users/me", {
      name: "Sam Sample",
      skills: ["sql", "hiring", "pricing", "design"],
      ...profile,
    })
  }
  for (const group of groups) {
    await api.sql(
      "insert into memberships (user_id, group_id) values ($1, $2)",
      id,
      group.id
    )
  }
  return member
}

/** Two members who share a group of their own. */
export async function addPair(api) {
  const group = await addGroup(api)
  const receiver = await addMember(api, {
    name: "Lena Brandt",
    groups: [group],
  })
  const helper = await addMember(api, { name: "Maya Okafor", groups: [group] })
  return { group, receiver, helper }
}

export function requestTo(helper, fields = {}) {
  return {
    helper_id: helper.id,
    mode: "online",
    proposed_times: [inHours(24), inHours(48)],
    message: "Could you spare half an hour?",
    ...fields,
  }
}

/** The server has no clock setting, so a test moves the meeting instead. */
export async function letTimePass(api, meeting, hoursAgo = 1) {
  await api.sql(
    `update meetings set proposed_times = array[$2::timestamptz],
       scheduled_at = case when scheduled_at is not null then $2::timestamptz end
     where id = $1`,
    meeting.id,
    inHours(-hoursAgo)
  )
}

export async function acceptedMeeting(receiver, helper, fields) {
  const { id, proposed_times } = await receiver.post(
    "/meetings",
    requestTo(helper, fields)
  )
  return helper.post(`/meetings/${id}/accept`, { time: proposed_times[0] })
}

export async function doneMeeting(api, receiver, helper) {
  const meeting = await acceptedMeeting(receiver, helper)
  await letTimePass(api, meeting)
  return receiver.post(`/meetings/${meeting.id}/done`)
}

/** A note with no meeting in the app: to a member, or to an address. */
export function pastNoteTo(person, fields = {}) {
  const target =
    typeof person === "string"
      ? { invitee_email: person, invitee_name: "Ruth Adler" }
      : { receiver_id: person.id }
  return { ...target, met_on: "2024-03-01", text: NOTE, ...fields }
}

export function noteFor(meeting, fields = {}) {
  return { meeting_id: meeting.id, text: NOTE, ...fields }
}

export const QUERY = { title: "Who knows about pricing?" }

export function introOf(receiver, helper, fields = {}) {
  return {
    receiver_id: receiver.id,
    helper_id: helper.id,
    message: "You two should talk.",
    ...fields,
  }
}

/** An introducer who shares one group with the receiver and another with the helper. */
export async function addTrio(api) {
  const [one, other] = [await addGroup(api), await addGroup(api)]
  return {
    introducer: await addMember(api, { name: "Eli", groups: [one, other] }),
    receiver: await addMember(api, { name: "Lena Brandt", groups: [one] }),
    helper: await addMember(api, { name: "Maya Okafor", groups: [other] }),
  }
}

/** A further confirmed address, without the wait for mail. */
export async function addAddress(api, member, email = uniqueAddress()) {
  await api.sql(
    "insert into addresses (email, user_id) values ($1, $2)",
    email,
    member.id
  )
  return email
}

/** The same member on another device. */
export async function addSession(api, member) {
  const { token } = await openSession(api.db, member.id)
  return { ...member, ...api.as(token) }
}

export function pointsOf(...members) {
  return Promise.all(members.map(async one => (await one.get("/me")).points))
}

export async function countsOf(member) {
  const { skills } = await member.get("/me")
  return Object.fromEntries(skills.map(one => [one.tag, one.endorse_count]))
}

export async function badgeOf(member) {
  return (await member.get("/me")).badge
}

/** Moves every limit on, as if this long had passed. */
export function letLimitsAge(api, minutes) {
  return api.sql(
    "update limit_uses set expires_at = expires_at - make_interval(mins => $1)",
    minutes
  )
}
