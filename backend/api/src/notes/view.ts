import type { Note, NoteParams, Page } from "@skilled-people/shared"
import { sql, type SQL, type SQLWrapper } from "drizzle-orm"
import type { Connection } from "../db/database"
import { iso, type Slots, type Statement, statement } from "../db/statement"
import {
  mapPage,
  newestFirst,
  newestRows,
  readPage,
  type Slice,
  type TimeKey,
} from "../http/paging"
import { person } from "../users/person"

type ForSender = Pick<
  Note,
  "hidden_by_sender" | "invitee_name" | "invitee_email"
>
export type NoteRow = Note & { for_sender: ForSender | null }

export type NoteSlice = Slice<TimeKey> & { viewerId: string; ownerId?: string }

/** The columns of a NoteRow, from a row named `notes`. */
export function noteColumns(viewerId: SQLWrapper): SQL {
  return sql`
    notes.id, ${person(sql`sender_id`)} as sender, ${person(sql`receiver_id`)} as receiver, text,
    array(select tag from endorsements where note_id = notes.id order by tag) as skills,
    met_on::text, ${iso(sql`notes.created_at`)} as created_at,
    case when sender_id = ${viewerId} then json_build_object(
      'hidden_by_sender', hidden_by_sender, 'invitee_name', invitee_name, 'invitee_email', invitee_email
    ) end as for_sender`
}

export function toNote(row: NoteRow): Note {
  return Object.assign(row, row.for_sender)
}

/** A slice of the notes that meet a condition, newest first. */
export function selectNotes(
  condition: (slots: Slots<NoteSlice>) => SQL
): Statement<NoteSlice, NoteRow> {
  return statement(
    p => sql`
      select ${noteColumns(p.viewerId)} from ${newestRows(sql`notes`, condition(p), p)} notes
      order by notes.created_at desc, id desc`
  )
}

const selectReceived = selectNotes(p => sql`receiver_id = ${p.ownerId}`)

const SELECT_BOX = {
  own: {
    received: selectReceived,
    sent: selectNotes(p => sql`sender_id = ${p.ownerId}`),
  },
  profile: {
    received: selectReceived,
    sent: selectNotes(
      p => sql`sender_id = ${p.ownerId} and not hidden_by_sender`
    ),
  },
}

const selectNote = statement<{ viewerId: string; id: string }, NoteRow>(
  p => sql`select ${noteColumns(p.viewerId)} from notes where id = ${p.id}`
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
