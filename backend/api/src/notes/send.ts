import {
  type Note,
  type NoteInput,
  pastDateField,
} from "@skilled-people/shared"
import { sql, type SQL } from "drizzle-orm"
import type { Connection } from "../db/database"
import { type Slots, statement } from "../db/statement"
import { checked } from "../http/api-error"
import { createOnce } from "../http/create-once"
import { signsInWith } from "../users/sign-in-address"
import { findNote } from "./view"

type NewNote = NoteInput & { senderId: string }

// Each is one statement. Triggers check the note, award the points and queue the mail.
function withEndorsements(p: Slots<NewNote>, note: SQL): SQL {
  return sql`
    with ${note}
    insert into endorsements (note_id, tag) select id, tag from note, unnest(${p.skills}::text[]) tag`
}

const insertMeetingNote = statement<NewNote>(p =>
  withEndorsements(
    p,
    sql`note as (
      insert into notes (id, meeting_id, sender_id, text)
      values (${p.id}, ${p.meeting_id}, ${p.senderId}, ${p.text}) returning id)`
  )
)

const insertPastMeetingNote = statement<NewNote>(p =>
  withEndorsements(
    p,
    sql`meeting as (
      insert into meetings (receiver_id, helper_id, source, status)
      values (${p.senderId}, ${p.receiver_id}, 'past', 'done') returning id
    ), note as (
      insert into notes (id, meeting_id, sender_id, invitee_email, invitee_name, text, met_on)
      select ${p.id}::uuid, id, ${p.senderId}::uuid, ${p.invitee_email}, ${p.invitee_name}, ${p.text}, ${p.met_on}::text::date
      from meeting returning id)`
  )
)

const insertContactNote = statement<NewNote>(p =>
  withEndorsements(
    p,
    sql`note as (
      insert into notes (id, sender_id, invitee_email, invitee_name, text, met_on)
      values (${p.id}, ${p.senderId}, ${p.invitee_email}, ${p.invitee_name}, ${p.text}, ${p.met_on}::text::date)
      returning id)`
  )
)

const selectMemberByAddress = statement<
  { email: string },
  { id: string; skills: string[] }
>(
  p => sql`
    select id, array(select tag from skills where skills.user_id = users.id) as skills
    from users where ${signsInWith(p.email)} and name <> ''`
)

const selectTimeZone = statement<{ id: string }, { time_zone: string | null }>(
  p => sql`select time_zone from users where id = ${p.id}`
)

export function sendNote(
  db: Connection,
  senderId: string,
  input: NoteInput
): Promise<Note> {
  return createOnce(input.id, {
    create: id => insertNote(db, { ...input, id, senderId }),
    find: async id => {
      const notes = await findNote(db, senderId, id)
      return notes.find(note => note.sender.id === senderId)
    },
  })
}

async function insertNote(db: Connection, note: NewNote): Promise<unknown> {
  if (note.meeting_id) return insertMeetingNote(db, note)

  checked(
    pastDateField(await todayFor(db, note.senderId)),
    note.met_on,
    "met_on"
  )
  if (!note.invitee_email)
    return insertPastMeetingNote(db, { ...note, invitee_name: undefined })

  const [member] = await selectMemberByAddress(db, {
    email: note.invitee_email,
  })
  if (!member) return insertContactNote(db, note)
  const skills = note.skills.filter(tag => member.skills.includes(tag))
  return insertPastMeetingNote(db, { ...note, receiver_id: member.id, skills })
}

/** Without a known zone, the date where the day begins first. */
async function todayFor(db: Connection, id: string): Promise<string> {
  const [user] = await selectTimeZone(db, { id })
  // Swedish dates are YYYY-MM-DD.
  return new Date().toLocaleDateString("sv", {
    timeZone: user?.time_zone ?? "Pacific/Kiritimati",
  })
}
