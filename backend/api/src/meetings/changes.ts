import {
  type MeetingChange,
  type MeetingDetail,
  type MeetingStatus,
  upcomingTimesField,
} from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import { countAttempt } from "../auth/attempts"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { ApiError, checked } from "../http/api-error"
import { inUtc } from "./request"
import { readMeeting } from "./view"

type Target = { viewerId: string; id: string }

// A trigger refuses any move outside the meeting states, so a race cannot revive one.
const updateStatus = statement<
  Target & { status: MeetingStatus; time?: string }
>(
  p => sql`
    update meetings set
      status = ${p.status}, scheduled_at = coalesce(${p.time}, scheduled_at), changed_by = ${p.viewerId}
    where id = ${p.id} and status <> ${p.status}`
)

const updateDetails = statement<Target & MeetingChange, object>(
  p => sql`
    update meetings set
      proposed_times = coalesce(${p.proposed_times}::text[]::timestamptz[], proposed_times),
      mode = coalesce(${p.mode}, mode),
      place_or_link = nullif(coalesce(${p.place_or_link}, place_or_link), ''),
      changed_by = ${p.viewerId}
    where id = ${p.id} and (status = 'requested' or status = 'accepted' and ${p.proposed_times}::text[] is null)
    returning true`
)

function requireHelper(meeting: MeetingDetail, viewerId: string): void {
  if (meeting.helper.id !== viewerId) {
    throw new ApiError("forbidden", "Only the person who was asked can answer.")
  }
}

export async function acceptMeeting(
  db: Connection,
  viewerId: string,
  id: string,
  chosen: string
): Promise<MeetingDetail> {
  const time = inUtc(chosen)
  let meeting = await readMeeting(db, viewerId, id)
  requireHelper(meeting, viewerId)

  if (meeting.status === "requested") {
    if (
      meeting.proposed_times.includes(time) &&
      Date.parse(time) <= Date.now()
    ) {
      throw new ApiError("wrong_state", "That time has passed.")
    }
    checked(upcomingTimesField, [chosen], "time")
    await updateStatus(db, { viewerId, id, status: "accepted", time })
    meeting = await readMeeting(db, viewerId, id)
    if (meeting.scheduled_at === time) return meeting
  }
  if (meeting.status === "accepted" && meeting.scheduled_at === time)
    return meeting
  throw new ApiError("wrong_state", "This request is no longer open.")
}

export async function endMeeting(
  db: Connection,
  viewerId: string,
  id: string,
  status: "declined" | "cancelled" | "done"
): Promise<MeetingDetail> {
  const meeting = await readMeeting(db, viewerId, id)
  if (status === "declined") requireHelper(meeting, viewerId)
  await updateStatus(db, { viewerId, id, status })
  return readMeeting(db, viewerId, id)
}

export async function changeMeeting(
  db: Connection,
  viewerId: string,
  id: string,
  change: MeetingChange
): Promise<MeetingDetail> {
  const meeting = await readMeeting(db, viewerId, id)
  if (change.proposed_times && meeting.receiver.id !== viewerId) {
    throw new ApiError(
      "forbidden",
      "Only the person who asked can propose times."
    )
  }
  await countAttempt(db, "meeting_changes", { subject: viewerId + id })
  const [changed] = await updateDetails(db, {
    viewerId,
    id,
    mode: change.mode,
    proposed_times: change.proposed_times?.map(inUtc),
    // Null clears the place, as an empty text does; leaving it out keeps it.
    place_or_link: change.place_or_link === null ? "" : change.place_or_link,
  })
  if (!changed)
    throw new ApiError("wrong_state", "This can no longer be changed.")
  return readMeeting(db, viewerId, id)
}
