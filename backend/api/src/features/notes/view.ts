import type { Note, NoteParams, Page } from "@skilled-people/shared"
import { and, eq, not, type SQL } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import {
  arrayOf,
  type Fields,
  type Id,
  iso,
  jsonObject,
  onlyIf,
} from "../../db/expressions"
import { prepare, type Prepared } from "../../db/prepare"
import {
  byNewest,
  mapPage,
  newestFirst,
  newestRows,
  readPage,
  type Slice,
  type TimeKey,
} from "../../http/paging"
import { person } from "../users/person"
import { endorsements, notes } from "./tables"

type ForSender = Pick<
  Note,
  "hidden_by_sender" | "invitee_name" | "invitee_email"
>
export type NoteRow = Omit<Note, keyof ForSender> & {
  for_sender: ForSender | null
}

type NoteSlice = Slice<TimeKey> & { viewerId: string; ownerId: string }

export function noteFields(viewerId: Id): Fields<NoteRow> {
  const { id, text, hidden_by_sender, invitee_name, invitee_email } = notes
  return {
    id,
    text,
    sender: person(notes.sender_id),
    receiver: person(notes.receiver_id),
    skills: arrayOf(
      select({ tag: endorsements.tag })
        .from(endorsements)
        .where(eq(endorsements.note_id, id))
        .orderBy(endorsements.tag)
    ),
    met_on: notes.met_on,
    created_at: iso(notes.created_at),
    for_sender: onlyIf(
      eq(notes.sender_id, viewerId),
      jsonObject({ hidden_by_sender, invitee_name, invitee_email })
    ),
  }
}

export function toNote(row: NoteRow): Note {
  return Object.assign(row, row.for_sender)
}

/** A slice of the notes that meet a condition, newest first. */
export function selectNotes(
  condition: (placeholders: NoteSlice) => SQL | undefined
): Prepared<NoteSlice, NoteRow[]> {
  return prepare((p: NoteSlice) =>
    select(noteFields(p.viewerId))
      .from(newestRows(notes, p, condition(p)))
      .orderBy(...byNewest(notes))
  )
}

const selectReceived = selectNotes(p => eq(notes.receiver_id, p.ownerId))

const SELECT_BOX = {
  own: {
    received: selectReceived,
    sent: selectNotes(p => eq(notes.sender_id, p.ownerId)),
  },
  profile: {
    received: selectReceived,
    sent: selectNotes(p =>
      and(eq(notes.sender_id, p.ownerId), not(notes.hidden_by_sender))
    ),
  },
}

const selectNote = prepare((p: { viewerId: string; id: string }) =>
  select(noteFields(p.viewerId)).from(notes).where(eq(notes.id, p.id))
)

/** A profile leaves out the notes that its owner hid; their own list keeps them. */
export async function listNotes(
  db: Connection,
  viewerId: string,
  { place, ownerId }: { place: keyof typeof SELECT_BOX; ownerId: string },
  params: NoteParams
): Promise<Page<Note>> {
  const select = SELECT_BOX[place][params.box]
  const page = await readPage(params, newestFirst, slice =>
    select(db, { ...slice, viewerId, ownerId })
  )
  return mapPage(page, toNote)
}

export async function findNote(
  db: Connection,
  viewerId: string,
  id: string
): Promise<Note[]> {
  const rows = await selectNote(db, { viewerId, id })
  return rows.map(toNote)
}
