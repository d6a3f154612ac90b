import { POINTS } from "@skilled-people/shared"
import {
  displayName,
  type Letter,
  type Occasion,
  quote,
} from "../../mail/letter"
import type { Services } from "../../services"
import { calendarEntry } from "./calendar"
import { type MeetingFacts, placeOf, selectMeetingFacts } from "./letter-facts"

type Wording = {
  subject: string
  paragraphs: string[]
  label: string
  calendar?: "REQUEST" | "CANCEL"
}
type Compose = (meeting: MeetingFacts, other: string) => Wording

const MODES = { online: "Online", phone: "By phone", in_person: "In person" }

// Never the request's message or anything else from the private thread.
const WORDING = {
  request: (meeting, other) => ({
    subject: `${other} asks for your help`,
    paragraphs: [
      `${other} would like to meet you, at one of these times:`,
      proposedTimes(meeting),
      how(meeting),
    ],
    label: "Read the request and answer",
  }),
  intro: (meeting, other) => ({
    subject: `${displayName(meeting.introducer_name)} introduced you to ${other}`,
    paragraphs: [
      meeting.helping
        ? `${other} could use your help. If you have time, accept and name a time.`
        : `${other} may be able to help you. Say hello, and propose a time.`,
    ],
    label: "Open the introduction",
  }),
  new_times: (meeting, other) => ({
    subject: `${other} proposed new times`,
    paragraphs: ["Would one of these suit you?", proposedTimes(meeting)],
    label: "Pick a time",
  }),
  accepted: (meeting, other) => ({
    subject: meeting.helping
      ? `You accepted a meeting with ${other}`
      : `${other} accepted your request`,
    paragraphs: [
      `You are meeting ${other} on ${agreedTime(meeting)}.`,
      how(meeting),
      "The attached file adds it to your calendar.",
    ],
    label: "Open the meeting",
    calendar: "REQUEST",
  }),
  moved: (meeting, other) => ({
    subject: `New details for your meeting with ${other}`,
    paragraphs: [
      `You are meeting ${other} on ${agreedTime(meeting)}.`,
      how(meeting),
      "The attached file updates your calendar.",
    ],
    label: "Open the meeting",
    calendar: "REQUEST",
  }),
  declined: (_, other) => ({
    subject: `${other} cannot meet this time`,
    paragraphs: [
      `${other} declined your request. Someone else in your groups may be able to help.`,
    ],
    label: "Open the request",
  }),
  cancelled: (meeting, other) => ({
    subject: `Your meeting with ${other} is cancelled`,
    paragraphs: meeting.scheduled_at
      ? [
          `Your meeting on ${agreedTime(meeting)} is cancelled.`,
          "The attached file removes it from your calendar.",
        ]
      : [
          "The request for a meeting is cancelled. There is nothing you need to do.",
        ],
    label: "Open the conversation",
    calendar: "CANCEL",
  }),
  reminder: (_, other) => ({
    subject: `Say thanks to ${other}`,
    paragraphs: [
      `Did you meet ${other}? A few words of thanks for the time mean a lot. ${other} earns ${POINTS.received} points, and you earn ${POINTS.sent}.`,
    ],
    label: "Send a thank-you note",
  }),
} satisfies Record<string, Compose>

export async function writeMeetingLetter(
  { db, settings }: Services,
  mail: Occasion,
  kind: keyof typeof WORDING
): Promise<Letter | undefined> {
  if (!mail.user_id) return undefined
  const [meeting] = await selectMeetingFacts(db, {
    id: mail.cause,
    userId: mail.user_id,
  })
  if (!meeting || !isStillTrue(kind, meeting)) return undefined

  const compose: Compose = WORDING[kind]
  const { subject, paragraphs, label, calendar } = compose(
    meeting,
    displayName(meeting.other_name)
  )
  return {
    to: meeting.email,
    subject,
    paragraphs,
    link: { label, path: `meetings/${meeting.id}` },
    calendar:
      calendar &&
      calendarEntry(settings, meeting, calendar, mail.calendar_sequence),
    optional: true,
  }
}

/** A mail may leave long after its cause, when a mail server comes back. */
function isStillTrue(
  kind: keyof typeof WORDING,
  { status, proposed_times, scheduled_at, note_id }: MeetingFacts
): boolean {
  const isAhead = (time: Date | null): boolean => Number(time) > Date.now()
  switch (kind) {
    case "request":
    case "new_times":
      return status === "requested" && proposed_times.some(isAhead)
    case "intro":
      return status === "requested"
    case "accepted":
    case "moved":
      return status === "accepted" && isAhead(scheduled_at)
    case "reminder":
      return status !== "cancelled" && !note_id
    case "declined":
    case "cancelled":
      return true
  }
}

function how(meeting: MeetingFacts): string {
  const { line, details } = placeOf(meeting)
  const summary = MODES[meeting.mode] + (line ? `: ${line}` : ".")
  return details ? `${summary}\n\n${quote(details)}` : summary
}

function proposedTimes(meeting: MeetingFacts): string {
  return meeting.proposed_times
    .map(time => `- ${localTime(time, meeting)}`)
    .join("\n")
}

function agreedTime(meeting: MeetingFacts): string {
  return meeting.scheduled_at
    ? localTime(meeting.scheduled_at, meeting)
    : "the agreed day"
}

// Making a formatter costs far more than using one. There are only some hundred zones.
const formatters = new Map<string, Intl.DateTimeFormat>()

function localTime(time: Date, { time_zone }: MeetingFacts): string {
  const timeZone = time_zone ?? "UTC"
  const key = timeZone.toLowerCase()
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat("en-GB", {
      dateStyle: "full",
      timeStyle: "short",
      timeZone,
    })
  formatters.set(key, formatter)
  return `${formatter.format(time)} (${timeZone.replaceAll("_", " ")})`
}
