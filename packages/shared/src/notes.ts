import * as z from "zod"
import { refusalSchema } from "./errors"
import {
  addressField,
  idField,
  lineField,
  paragraphField,
  tagsField,
  tokenField,
} from "./fields"
import { LENGTHS, MAX_ENDORSEMENTS } from "./limits"
import { pageParamsSchema, pageSchema } from "./pages"
import { userParams } from "./profiles"
import { idParams, type Routes } from "./route"
import { personSchema } from "./users"

export const noteSchema = z.object({
  id: z.string(),
  sender: personSchema,
  receiver: personSchema,
  text: z.string(),
  skills: z.array(z.string()),
  met_on: z.string().nullable(),
  created_at: z.string(),
  // These three go to the sender alone.
  hidden_by_sender: z.boolean().optional(),
  invitee_name: z.string().nullable().optional(),
  invitee_email: z.string().nullable().optional(),
})
export type Note = z.infer<typeof noteSchema>

const noteParamsSchema = pageParamsSchema.extend({
  box: z.enum(["received", "sent"], "Use received or sent."),
})
export type NoteParams = z.output<typeof noteParamsSchema>

export const noteContentSchema = z.object({
  text: paragraphField(LENGTHS.note),
  skills: tagsField
    .max(MAX_ENDORSEMENTS, `Endorse at most ${MAX_ENDORSEMENTS} skills.`)
    .default([]),
})

export const contactSchema = z.object({
  invitee_name: lineField(LENGTHS.name),
  invitee_email: addressField,
})
export type Contact = z.infer<typeof contactSchema>

const DATE_HINT = "Say roughly when you met."
const metOnField = z.iso
  .date(DATE_HINT)
  .refine(date => date >= "1900-01-01", "Pick a more recent date.")

/** A `met_on` that is not after `today`, which depends on the sender's zone. */
export function pastDateField(today: string): z.ZodType<string, string> {
  return metOnField.refine(
    date => date <= today,
    "Pick today or an earlier date."
  )
}

const noteInputSchema = noteContentSchema
  .extend({
    id: idField.optional(),
    meeting_id: idField.optional(),
    receiver_id: idField.optional(),
    met_on: metOnField.optional(),
    ...contactSchema.partial().shape,
  })
  .superRefine((note, context) => {
    const missing = (field: string, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message })
    const targets = [note.meeting_id, note.receiver_id, note.invitee_email]
    if (targets.filter(Boolean).length !== 1) {
      missing("meeting_id", "Thank for one meeting, one member or one contact.")
    } else if (!note.meeting_id && !note.met_on) {
      missing("met_on", DATE_HINT)
    } else if (note.invitee_email && !note.invitee_name) {
      missing("invitee_name", "Fill this in.")
    }
  })
export type NoteInput = z.output<typeof noteInputSchema>

const noteCheckParamsSchema = z.object({
  receiver_id: idField.optional(),
  invitee_email: addressField.optional(),
})
export type NoteCheckParams = z.output<typeof noteCheckParamsSchema>

const noteCheckSchema = z.object({
  /** A meeting with this member whose time has passed, and which has no note yet. */
  waiting_meeting: z
    .object({
      id: z.string(),
      helper_id: z.string(),
      scheduled_at: z.string().nullable(),
      done: z.boolean(),
    })
    .nullable(),
  /** The error that a limit would give the note. */
  refusal: refusalSchema.nullable(),
})
export type NoteCheck = z.infer<typeof noteCheckSchema>

const hideNoteSchema = z.object({
  hidden: z.boolean("Use true or false.").default(true),
})

const claimSchema = z
  .object({ token: tokenField.optional(), note_id: idField.optional() })
  .refine(claim => Boolean(claim.token) !== Boolean(claim.note_id), {
    path: ["token"],
    error: "Give either the invitation's token or the note's id.",
  })
export type Claim = z.infer<typeof claimSchema>

export const NOTE_ROUTES = {
  "POST /notes": {
    summary: "Thank for a meeting, for a past meeting, or a contact",
    body: noteInputSchema,
    response: noteSchema,
  },
  "GET /notes": {
    summary: "The member's notes, hidden ones included",
    query: noteParamsSchema,
    response: pageSchema(noteSchema),
  },
  "GET /notes/check": {
    summary: "What to know before writing a past-meeting or contact note",
    query: noteCheckParamsSchema,
    response: noteCheckSchema,
  },
  "GET /users/:id/notes": {
    summary: "The notes on a profile",
    params: userParams,
    query: noteParamsSchema,
    response: pageSchema(noteSchema),
  },
  "POST /notes/:id/hide": {
    summary: "Hide a sent note from one's own profile, or show it again",
    params: idParams,
    body: hideNoteSchema,
    response: noteSchema,
  },
  "GET /contacts": {
    summary: "Contacts whom the member thanked before",
    query: pageParamsSchema,
    response: pageSchema(contactSchema),
  },
  "GET /invitations": {
    summary: "Notes that wait for the member's addresses",
    query: pageParamsSchema,
    response: pageSchema(noteSchema),
  },
  "POST /invitations/claim": {
    summary: "Claim a waiting note",
    body: claimSchema,
    response: noteSchema,
  },
} satisfies Routes
