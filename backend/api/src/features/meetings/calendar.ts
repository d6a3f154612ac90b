import ical, {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
} from "ical-generator"
import addressparser from "nodemailer/lib/addressparser"
import type { Settings } from "../../env"
import { asSentence, displayName, type Letter } from "../../mail/letter"
import { urlOf } from "../../mail/message"
import { type MeetingFacts, placeOf } from "./letter-facts"

const LENGTH_MS = 30 * 60 * 1000

/**
 * Calendars match an update or a withdrawal by id, and keep the highest sequence.
 * The reader is the only attendee: the other person's address stays private.
 */
export function calendarEntry(
  settings: Settings,
  meeting: MeetingFacts,
  method: "REQUEST" | "CANCEL",
  sequence: number
): Letter["calendar"] {
  const start = meeting.scheduled_at
  if (!start) return undefined

  const [sender] = addressparser(settings.mailFrom, { flatten: true })
  const place = placeOf(meeting)
  const calendar = ical({
    method: ICalCalendarMethod[method],
    prodId: "//Skilled People//Meetings//EN",
  })
  calendar.createEvent({
    id: meeting.id,
    sequence,
    start,
    end: new Date(start.getTime() + LENGTH_MS),
    summary: asSentence(`${displayName(meeting.other_name)} and you`),
    location: place.line,
    description: place.details,
    url: urlOf(settings, `meetings/${meeting.id}`),
    status:
      method === "CANCEL"
        ? ICalEventStatus.CANCELLED
        : ICalEventStatus.CONFIRMED,
    organizer: {
      name: sender?.name || "Skilled People",
      email: sender?.address ?? settings.mailFrom,
    },
    attendees: [
      {
        email: meeting.email,
        rsvp: false,
        status: ICalAttendeeStatus.ACCEPTED,
      },
    ],
  })
  return { method, content: calendar.toString() }
}
