import type { MeetingMode, MeetingStatus } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import { statement } from "../db/statement"

/** A meeting as one of its two people is told of it. */
export type MeetingFacts = {
  id: string
  mode: MeetingMode
  status: MeetingStatus
  proposed_times: Date[]
  scheduled_at: Date | null
  place_or_link: string | null
  note_id: string | null
  helping: boolean
  email: string
  time_zone: string | null
  other_name: string
  introducer_name: string | null
}

export const selectMeetingFacts = statement<
  { id: string; userId: string | null },
  MeetingFacts
>(
  p => sql`
    select meetings.id, mode, status, proposed_times, scheduled_at, place_or_link, note_id,
      reader.id = helper_id as helping, reader.email, reader.time_zone, other.name as other_name,
      (select name from users where id = requested_by) as introducer_name
    from meetings
    join users reader on reader.id = ${p.userId} and reader.email_notifications
    join users other on other.id = case when reader.id = helper_id then receiver_id else helper_id end
    where meetings.id = ${p.id}`
)
