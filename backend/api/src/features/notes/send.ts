import {
  type Note,
  type NoteInput,
  pastDateField,
} from "@skilled-people/shared"
import {
  and,
  eq,
  sql,
  type SQL,
  type SQLWrapper,
  type Subquery,
} from "drizzle-orm"
import { cte, insertInto, select, withCtes } from "../../db/builder"
import type { Connection } from "../../db/database"
import { arrayOf, scalar } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { checked } from "../../http/api-error"
import { createOnce } from "../../http/create-once"
import { meetings } from "../meetings/tables"
import { HAS_PROFILE, signsInWith } from "../users/lookup"
import { skills, users } from "../users/tables"
import { endorsements, notes } from "./tables"
import { findNote } from "./view"

type NewNote = NoteInput & { senderId: string }

/** One statement. Triggers check the note, award the points and queue the mail. */
function noteWithEndorsements(
  p: NewNote,
  meetingId: SQL | string | undefined,
  ...first: Subquery[]
): SQLWrapper {
  const { id, invitee_email, invitee_name, text, met_on } = p
  const note = cte("note").as(
    insertInto(notes)
      .values({
        id,
        meeting_id: meetingId,
        sender_id: p.senderId,
        invitee_email,
        invitee_name,
        text,
        met_on,
      })
      .returning({ id: notes.id })
  )
  return withCtes(...first, note)
    .insert(endorsements)
    .values({
      note_id: scalar(select({ id: note.id }).from(note)),
      tag: sql`unnest(${p.skills}::text[])`,
    })
}

const insertNote = prepare((p: NewNote) =>
  noteWithEndorsements(p, p.meeting_id)
)

const insertPastMeetingNote = prepare((p: NewNote) => {
  const meeting = cte("meeting").as(
    insertInto(meetings)
      .values({
        receiver_id: p.senderId,
        helper_id: sql`${p.receiver_id}`,
        source: "past",
        status: "done",
      })
      .returning({ id: meetings.id })
  )
  return noteWithEndorsements(
    p,
    scalar(select({ id: meeting.id }).from(meeting)),
    meeting
  )
})

// Only a connection, so that no answer tells a stranger whose address it is.
const selectConnection = prepare((p: { email: string; senderId: string }) =>
  select({
    id: users.id,
    skills: arrayOf(
      select({ tag: skills.tag })
        .from(skills)
        .where(eq(skills.user_id, users.id))
    ),
  })
    .from(users)
    .where(
      and(
        signsInWith(p.email),
        HAS_PROFILE,
        sql`are_connected(${p.senderId}, ${users.id})`
      )
    )
)

export async function findOwnNote(
  db: Connection,
  senderId: string,
  id: string
): Promise<Note | undefined> {
  const notes = await findNote(db, senderId, id)
  return notes.find(note => note.sender.id === senderId)
}

export function sendNote(
  db: Connection,
  senderId: string,
  input: NoteInput
): Promise<Note> {
  return createOnce(input.id, {
    create: id => storeNote(db, { ...input, id, senderId }),
    find: id => findOwnNote(db, senderId, id),
  })
}

async function storeNote(db: Connection, note: NewNote): Promise<unknown> {
  if (note.meeting_id) {
    return insertNote(db, {
      ...note,
      invitee_name: undefined,
      met_on: undefined,
    })
  }

  checked(pastDateField(latestToday()), note.met_on, "met_on")
  if (!note.invitee_email)
    return insertPastMeetingNote(db, { ...note, invitee_name: undefined })

  const [member] = await selectConnection(db, {
    senderId: note.senderId,
    email: note.invitee_email,
  })
  if (!member) return insertNote(db, note)
  const endorsed = note.skills.filter(tag => member.skills.includes(tag))
  return insertPastMeetingNote(db, {
    ...note,
    receiver_id: member.id,
    skills: endorsed,
  })
}

/** The date where the day begins first: the sender's device may be ahead of their account's zone. */
function latestToday(): string {
  // Swedish dates are YYYY-MM-DD.
  return new Date().toLocaleDateString("sv", {
    timeZone: "Pacific/Kiritimati",
  })
}
