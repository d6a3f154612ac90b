import {
  type MeetingChange,
  type MeetingDetail,
  type MeetingStatus,
  upcomingTimesField,
} from "@skilled-people/shared"
import { and, eq, isNull, ne, or, sql } from "drizzle-orm"
import { update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { instantList, orKeep } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { ApiError, checked } from "../../http/api-error"
import { countAttempt, type Limit } from "../limits/attempts"
import { meetings } from "./tables"
import { inUtc } from "./times"
import { readMeeting } from "./view"

type Target = { viewerId: string; id: string }

// Each change mails someone.
const MEETING_CHANGES: Limit = {
  scope: "meeting_changes",
  minutes: 60,
  fromAll: 10,
  reason: "You have changed this meeting many times.",
}

// A trigger refuses any move outside the meeting states, so a race cannot revive one.
const updateStatus = prepare(
  (p: Target & { status: MeetingStatus; time?: Date }) =>
    update(meetings)
      .set({
        status: p.status,
        scheduled_at: orKeep(p.time, meetings.scheduled_at),
        changed_by: p.viewerId,
      })
      .where(and(eq(meetings.id, p.id), ne(meetings.status, p.status)))
)

const updateDetails = prepare((p: Target & MeetingChange) => {
  const times = instantList(p.proposed_times)
  return update(meetings)
    .set({
      proposed_times: orKeep(times, meetings.proposed_times),
      mode: orKeep(p.mode, meetings.mode),
      place_or_link: sql`nullif(${orKeep(p.place_or_link, meetings.place_or_link)}, '')`,
      changed_by: p.viewerId,
    })
    .where(
      and(
        eq(meetings.id, p.id),
        or(
          eq(meetings.status, "requested"),
          and(eq(meetings.status, "accepted"), isNull(times))
        )
      )
    )
    .returning({ id: meetings.id })
})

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
    await updateStatus(db, {
      viewerId,
      id,
      status: "accepted",
      time: new Date(time),
    })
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
  await countAttempt(db, MEETING_CHANGES, { subject: viewerId + id })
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
