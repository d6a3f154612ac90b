import * as z from "zod"
import { idField, instantField, paragraphField } from "./fields"
import { LENGTHS, MAX_PROPOSED_TIMES } from "./limits"
import { openEnum } from "./open-enum"
import { pageParamsSchema, pageSchema } from "./pages"
import { idParams, type Routes } from "./route"
import { personSchema } from "./users"

export const MEETING_MODES = ["online", "phone", "in_person"] as const
export const MEETING_STATUSES = [
  "requested",
  "accepted",
  "declined",
  "cancelled",
  "done",
] as const
export const MEETING_SOURCES = ["direct", "query", "intro", "past"] as const

export const modeField = z.enum(
  MEETING_MODES,
  "Choose online, phone or in person."
)
export type MeetingMode = z.infer<typeof modeField>

export const meetingSchema = z.object({
  id: z.string(),
  receiver: personSchema,
  helper: personSchema,
  mode: modeField,
  proposed_times: z.array(z.string()),
  scheduled_at: z.string().nullable(),
  place_or_link: z.string().nullable(),
  status: z.enum(MEETING_STATUSES),
  source: openEnum(MEETING_SOURCES),
  thread_id: z.string(),
  note_id: z.string().nullable(),
  unread: z.boolean(),
  other_time_zone: z.string().nullable(),
  created_at: z.string(),
  /** Whom the meeting waits for. It changes as times pass, with no event. */
  turn: z.enum(["you", "them"]).nullable(),
  /** What the viewer may do now, which changes with the turn. */
  actions: z.array(
    z.enum(["accept", "decline", "cancel", "done", "propose", "thank"])
  ),
})
export type Meeting = z.infer<typeof meetingSchema>
export type MeetingStatus = Meeting["status"]
export type MeetingAction = Meeting["actions"][number]

/** Every route but the list adds how the two people came together. */
export const meetingDetailSchema = meetingSchema.extend({
  shared_group: z.string().nullable(),
  intro: z.object({ introducer: personSchema, message: z.string() }).nullable(),
})
export type MeetingDetail = z.infer<typeof meetingDetailSchema>

const meetingParamsSchema = pageParamsSchema.extend({
  box: z.enum(["incoming", "outgoing"], "Use incoming or outgoing."),
})
export type MeetingParams = z.output<typeof meetingParamsSchema>

const timesField = z
  .array(instantField, "Propose at least one time.")
  .min(1, "Propose at least one time.")
  .max(MAX_PROPOSED_TIMES, `Propose at most ${MAX_PROPOSED_TIMES} times.`)
  .refine(
    times => new Set(times.map(Date.parse)).size === times.length,
    "Two of these times are the same."
  )

function oneYearAhead(): number {
  const now = new Date()
  return now.setUTCFullYear(now.getUTCFullYear() + 1)
}

/** Apart from `timesField`, so that a repeat is recognised before the clock is asked. */
export const upcomingTimesField = timesField
  .refine(
    times => times.every(time => Date.parse(time) > Date.now()),
    "Pick a time that is still ahead."
  )
  .refine(
    times => times.every(time => Date.parse(time) <= oneYearAhead()),
    "Pick a time within the next year."
  )

export const meetingRequestSchema = z.object({
  id: idField.optional(),
  helper_id: idField,
  mode: modeField,
  proposed_times: timesField,
  message: paragraphField(LENGTHS.requestMessage),
  place_or_link: paragraphField(LENGTHS.placeOrLink).nullish(),
  offer_id: idField.nullish(),
})
export type MeetingRequest = z.infer<typeof meetingRequestSchema>

const meetingChangeSchema = z.object({
  proposed_times: upcomingTimesField.optional(),
  mode: modeField.optional(),
  place_or_link: paragraphField(LENGTHS.placeOrLink).nullish(),
})
export type MeetingChange = z.infer<typeof meetingChangeSchema>

const acceptSchema = z.object({ time: instantField })

const SEQ_HINT = "Give the seq of the last message that was seen, or 0."

const readParamsSchema = z.object({
  seq: z.coerce
    .number(SEQ_HINT)
    .check(z.int32(SEQ_HINT))
    .min(0, SEQ_HINT)
    .optional(),
})

export const REQUEST_ROUTES = {
  "POST /meetings": {
    summary: "Request a meeting",
    body: meetingRequestSchema,
    response: meetingDetailSchema,
  },
} satisfies Routes

const oneMeeting = { params: idParams, response: meetingDetailSchema }

export const MEETING_ROUTES = {
  "GET /meetings": {
    summary: "Meetings, those that wait for the member first",
    query: meetingParamsSchema,
    response: pageSchema(meetingSchema),
  },
  "GET /meetings/:id": {
    summary: "One meeting",
    ...oneMeeting,
  },
  "PATCH /meetings/:id": {
    summary: "Replace the times, or change the mode or place",
    ...oneMeeting,
    body: meetingChangeSchema,
  },
  "POST /meetings/:id/accept": {
    summary: "Accept one of the proposed times",
    ...oneMeeting,
    body: acceptSchema,
  },
  "POST /meetings/:id/decline": {
    summary: "Decline a request",
    ...oneMeeting,
  },
  "POST /meetings/:id/cancel": {
    summary: "Cancel a request or a meeting",
    ...oneMeeting,
  },
  "POST /meetings/:id/done": {
    summary: "Mark a meeting done, once its time has passed",
    ...oneMeeting,
  },
  "POST /meetings/:id/read": {
    summary: "Mark a meeting's news as seen, unless a message follows `seq`",
    ...oneMeeting,
    query: readParamsSchema,
  },
} satisfies Routes
