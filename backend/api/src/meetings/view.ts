import type {
  Meeting,
  MeetingAction,
  MeetingDetail,
} from "@skilled-people/shared"
import { sql, type SQL, type SQLWrapper } from "drizzle-orm"
import type { Connection } from "../db/database"
import { iso, statement } from "../db/statement"
import { ApiError, found } from "../http/api-error"
import { person } from "../users/person"
import { IS_STALE, isUnread, type Role } from "./unread"

/** What the viewer's actions depend on, beside the meeting's own fields. */
type Situation = { helping: boolean; stale: boolean; due: boolean }
export type MeetingRow = Omit<Meeting, "actions"> & Situation

export const IS_DUE = sql`(status = 'accepted' and scheduled_at <= now())`

/** A user's row under the name of their role. The limit keeps it a look-up by key. */
export function party(role: Role): SQL {
  return sql`lateral (select person, time_zone from users where id = ${sql.raw(`${role}_id`)} limit 1) ${sql.raw(role)}`
}

/** The columns of a MeetingRow, from a row named `meetings` and each `party`. */
export function meetingColumns(viewerId: SQLWrapper): SQL {
  const helping = sql`helper_id = ${viewerId}`
  return sql`
    meetings.id, receiver.person as receiver, helper.person as helper,
    mode, place_or_link, status, source, thread_id, note_id,
    array(select ${iso(sql`proposed`)} from unnest(proposed_times) proposed) as proposed_times,
    ${iso(sql`scheduled_at`)} as scheduled_at, ${iso(sql`meetings.created_at`)} as created_at,
    case when ${helping} then ${isUnread("helper")} else ${isUnread("receiver")} end as unread,
    case when ${helping} then receiver.time_zone else helper.time_zone end as other_time_zone,
    case when status = 'requested' then case when (${helping}) <> ${IS_STALE} then 'you' else 'them' end
      when ${IS_DUE} or (status = 'done' and note_id is null and not ${helping} and helper.person->>'kind' = 'member')
      then 'you' end as turn,
    ${helping} as helping, ${IS_STALE} as stale, ${IS_DUE} as due`
}

/** Copying a row is slow; the route's response schema drops the columns it does not name. */
export function toMeeting<Row extends MeetingRow>(row: Row): Row & Meeting {
  return Object.assign(row, { actions: actionsFor(row) })
}

function actionsFor({
  status,
  helper,
  note_id,
  helping,
  stale,
  due,
}: MeetingRow): MeetingAction[] {
  switch (status) {
    case "requested":
      if (!helping) return ["cancel", "propose"]
      return stale ? ["decline", "cancel"] : ["accept", "decline", "cancel"]
    case "accepted":
      return due ? ["cancel", "done"] : ["cancel"]
    case "done":
      return !helping && !note_id && helper.kind === "member" ? ["thank"] : []
    default:
      return []
  }
}

const selectMeeting = statement<
  { viewerId: string; id: string },
  Omit<MeetingDetail, "actions"> & Situation
>(
  p => sql`
    select ${meetingColumns(p.viewerId)},
      (select min(name) from memberships mine
        join memberships theirs using (group_id) join groups on groups.id = group_id
        where mine.user_id = receiver_id and theirs.user_id = helper_id) as shared_group,
      (select json_build_object('introducer', ${person(sql`introducer_id`)}, 'message', message)
        from intros where intros.id = intro_id) as intro
    from meetings, ${party("receiver")}, ${party("helper")} where id = ${p.id}`
)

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
