import type { Claim, Note, Page, PageParams } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import { badLink } from "../auth/links"
import { hashText, newToken } from "../auth/tokens"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { ApiError, found } from "../http/api-error"
import { mapPage, newestFirst, readPage } from "../http/paging"
import { findNote, selectNotes, toNote } from "./view"

const selectWaiting = selectNotes(
  p => sql`
    sender_id <> ${p.viewerId} and not repeats_thanks(notes, ${p.viewerId}) and id = any (array(
    select note_id from invitations join addresses using (email)
    where user_id = ${p.viewerId} and claimed_by is null))`
)

const selectByToken = statement<{ hash: string }, { note_id: string }>(
  p => sql`select note_id from invitations where token = ${p.hash}`
)

const setToken = statement<{ noteId: string; hash: string }>(
  p => sql`update invitations set token = ${p.hash} where note_id = ${p.noteId}`
)

// Triggers demand the invited address, then award the points and add the skills.
const setReceiver = statement<{ userId: string; id: string }>(
  p => sql`
    update notes set receiver_id = (select id from users where id = ${p.userId} for no key update)
    where id = ${p.id} and receiver_id is null`
)

export async function listWaitingNotes(
  db: Connection,
  viewerId: string,
  params: PageParams
): Promise<Page<Note>> {
  return mapPage(
    await readPage(params, newestFirst, slice =>
      selectWaiting(db, { ...slice, viewerId })
    ),
    toNote
  )
}

export async function mintInvitationToken(
  db: Connection,
  noteId: string
): Promise<string> {
  const token = newToken()
  await setToken(db, { noteId, hash: hashText(token) })
  return token
}

/** Claiming one's own note again returns it unchanged. */
export async function claimNote(
  db: Connection,
  userId: string,
  { token = "", note_id }: Claim
): Promise<Note> {
  const id =
    note_id ?? (await selectByToken(db, { hash: hashText(token) }))[0]?.note_id
  if (!id) throw badLink()

  await setReceiver(db, { userId, id })
  const note = found(await findNote(db, userId, id), "note")
  if (note.receiver.id !== userId) {
    throw token
      ? badLink()
      : new ApiError("forbidden", "This note thanks someone else.")
  }
  return note
}
