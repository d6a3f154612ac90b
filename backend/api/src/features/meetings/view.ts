import type { Meeting, MeetingDetail, Person } from "@skilled-people/shared"
import { eq } from "drizzle-orm"
import type { SubqueryWithSelection } from "drizzle-orm/pg-core"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import {
  either,
  type Fields,
  type Id,
  iso,
  isoList,
  jsonRow,
} from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { ApiError, found } from "../../http/api-error"
import { sharedGroupName } from "../groups/lookup"
import { person } from "../users/person"
import { users } from "../users/tables"
import { intros, meetings } from "./tables"
import { actionsOf, turnOf } from "./turn"
import { hasRole, isUnread, type Role } from "./unread"

export type MeetingRow = Omit<Meeting, "actions"> & { helping: boolean }

const PARTICIPANT = { person: users.person, time_zone: users.time_zone }
type Participant = Fields<{ person: Person; time_zone: string | null }>

/** A user's row under the name of their role. The limit keeps it a look-up by key. */
export function participant(
  role: Role
): SubqueryWithSelection<typeof PARTICIPANT, Role> {
  return select(PARTICIPANT)
    .from(users)
    .where(hasRole(role, users.id))
    .limit(1)
    .as(role)
}

export function meetingFields(
  viewerId: Id,
  receiver: Participant,
  helper: Participant
): Fields<MeetingRow> {
  const { id, mode, place_or_link, status, source, thread_id, note_id } =
    meetings
  const helping = hasRole("helper", viewerId)
  return {
    id,
    mode,
    place_or_link,
    status,
    source,
    thread_id,
    note_id,
    helping,
    receiver: receiver.person,
    helper: helper.person,
    proposed_times: isoList(meetings.proposed_times),
    scheduled_at: iso(meetings.scheduled_at),
    created_at: iso(meetings.created_at),
    turn: turnOf(helping),
    unread: either(helping, isUnread("helper"), isUnread("receiver")),
    other_time_zone: either<string | null>(
      helping,
      receiver.time_zone,
      helper.time_zone
    ),
  }
}

/** Copying a row is slow; the route's response schema drops the columns it does not name. */
export function toMeeting<Row extends MeetingRow>(row: Row): Row & Meeting {
  return Object.assign(row, { actions: actionsOf(row) })
}

const selectMeeting = prepare((p: { viewerId: string; id: string }) => {
  const [receiver, helper] = [participant("receiver"), participant("helper")]
  return select({
    ...meetingFields(p.viewerId, receiver, helper),
    shared_group: sharedGroupName(meetings.receiver_id, meetings.helper_id),
    intro: jsonRow(
      select({
        introducer: person(intros.introducer_id),
        message: intros.message,
      })
        .from(intros)
        .where(eq(intros.id, meetings.intro_id))
    ),
  })
    .from(meetings)
    .crossJoinLateral(receiver)
    .crossJoinLateral(helper)
    .where(eq(meetings.id, p.id))
})

/** Whoever the viewer is: check with `readMeeting` before showing it. */
export async function findMeeting(
  db: Connection,
  viewerId: string,
  id: string
): Promise<MeetingDetail[]> {
  const rows = await selectMeeting(db, { viewerId, id })
  return rows.map(toMeeting)
}

export async function readMeeting(
  db: Connection,
  viewerId: string,
  id: string
): Promise<MeetingDetail> {
  const meeting = found(await findMeeting(db, viewerId, id), "meeting")
  if (meeting.receiver.id !== viewerId && meeting.helper.id !== viewerId) {
    throw new ApiError(
      "forbidden",
      "Only its two people can open this meeting."
    )
  }
  return meeting
}
