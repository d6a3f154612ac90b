import type {
  Meeting,
  MeetingAction,
  MeetingDetail,
} from "@skilled-people/shared"
import { type Placeholder, sql, type SQL } from "drizzle-orm"
import type { Connection } from "../db/database"
import { iso, statement } from "../db/statement"
import { ApiError, found } from "../http/api-error"
import { person } from "../users/person"
import { IS_STALE, isUnread } from "./unread"

type Timing = { stale: boolean; due: boolean }
export type MeetingRow = Omit<Meeting, "actions"> & Timing

export const IS_DUE = sql`(status = 'accepted' and scheduled_at <= now())`

/** The columns of a MeetingRow, from a row named `meetings`. */
export function meetingColumns(viewerId: Placeholder): SQL {
  const helping = sql`helper_id = ${viewerId}`
  return sql`
    meetings.id, ${person(sql`receiver_id`)} as receiver, ${person(sql`helper_id`)} as helper,
    mode, place_or_link, status, source, thread_id, note_id,
    array(select ${iso(sql`proposed`)} from unnest(proposed_times) proposed) as proposed_times,
    ${iso(sql`scheduled_at`)} as scheduled_at, ${iso(sql`meetings.created_at`)} as created_at,
    case when ${helping} then ${isUnread("helper")} else ${isUnread("receiver")} end as unread,
    (select time_zone from users where id = case when ${helping} then receiver_id else helper_id end) as other_time_zone,
    ${IS_STALE} as stale, ${IS_DUE} as due`
}

export function toMeeting<Row extends MeetingRow>(
  viewerId: string,
  row: Row
): Omit<Row, keyof Timing> & Pick<Meeting, "actions"> {
  const { stale, due, ...meeting } = row
  return { ...meeting, actions: actionsFor(viewerId, row) }
}

function actionsFor(
  viewerId: string,
  { status, helper, note_id, stale, due }: MeetingRow
): MeetingAction[] {
  const helping = helper.id === viewerId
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
  Omit<MeetingDetail, "actions"> & Timing
>(
  p => sql`
    select ${meetingColumns(p.viewerId)},
      (select min(name) from memberships mine
        join memberships theirs using (group_id) join groups on groups.id = group_id
        where mine.user_id = receiver_id and theirs.user_id = helper_id) as shared_group,
      (select json_build_object('introducer', ${person(sql`introducer_id`)}, 'message', message)
        from intros where intros.id = intro_id) as intro
    from meetings where id = ${p.id}`
)

/** Whoever the viewer is: check with `readMeeting` before showing it. */
export async function findMeeting(
  db: Connection,
  viewerId: string,
  id: string
): Promise<MeetingDetail[]> {
  const rows = await selectMeeting(db, { viewerId, id })
  return rows.map(row => toMeeting(viewerId, row))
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
