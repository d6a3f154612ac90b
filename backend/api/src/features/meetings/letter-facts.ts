import { briefPlace, cleanLine } from "@skilled-people/shared"
import { and, eq, sql } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { select } from "../../db/builder"
import { either } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { users } from "../users/tables"
import { meetings } from "./tables"
import { hasRole } from "./unread"

const other = alias(users, "other")
const introducer = alias(users, "introducer")

export const selectMeetingFacts = prepare(
  (p: { id: string; userId: string }) => {
    const {
      id,
      mode,
      status,
      proposed_times,
      scheduled_at,
      place_or_link,
      note_id,
    } = meetings
    const helping = hasRole("helper", users.id)
    return select({
      id,
      mode,
      status,
      proposed_times,
      scheduled_at,
      place_or_link,
      note_id,
      helping,
      // Whoever takes mail is a member, and so has an address.
      email: sql<string>`${users.email}`,
      time_zone: users.time_zone,
      other_name: other.name,
      introducer_name: introducer.name,
    })
      .from(meetings)
      .innerJoin(users, and(eq(users.id, p.userId), users.email_notifications))
      .innerJoin(
        other,
        eq(other.id, either(helping, meetings.receiver_id, meetings.helper_id))
      )
      .leftJoin(introducer, eq(introducer.id, meetings.requested_by))
      .where(eq(meetings.id, p.id))
  }
)

/** A meeting as one of its two people is told of it. */
export type MeetingFacts = Awaited<
  ReturnType<typeof selectMeetingFacts>
>[number]

/** The place on one line, and all of it where that line leaves something out. */
export function placeOf({ place_or_link: place, mode }: MeetingFacts): {
  line?: string
  details?: string
} {
  if (!place) return {}
  const brief = briefPlace(place, mode)
  return {
    line: cleanLine(brief),
    details: brief === place ? undefined : place,
  }
}
