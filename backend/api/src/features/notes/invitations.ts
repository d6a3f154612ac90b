import type { Claim, Note, Page, PageParams } from "@skilled-people/shared"
import { and, eq, isNull, sql } from "drizzle-orm"
import { select, update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { isAnyOf } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { ApiError, found } from "../../http/api-error"
import { mapPage, newestFirst, readPage } from "../../http/paging"
import { hashText, newToken } from "../../tokens"
import { hasToken, tokensSoFar } from "../auth/mailed-tokens"
import { lockedUserId } from "../users/lookup"
import { addresses } from "../users/tables"
import { invitations, notes } from "./tables"
import { findNote, selectNotes, toNote } from "./view"

const selectWaiting = selectNotes(({ viewerId }) =>
  and(
    sql`may_claim(${notes}, ${viewerId})`,
    isAnyOf(
      notes.id,
      select({ note_id: invitations.note_id })
        .from(invitations)
        .innerJoin(addresses, eq(addresses.email, invitations.email))
        .where(
          and(eq(addresses.user_id, viewerId), isNull(invitations.claimed_by))
        )
    )
  )
)

const TOKENS = {
  newest: invitations.token,
  earlier: invitations.earlier_tokens,
}

const selectByToken = prepare((p: { hash: string }) =>
  select({ note_id: invitations.note_id })
    .from(invitations)
    .where(hasToken(TOKENS, p.hash))
)

const setToken = prepare((p: { noteId: string; hash: string }) =>
  update(invitations)
    .set({ token: p.hash, earlier_tokens: tokensSoFar(TOKENS) })
    .where(eq(invitations.note_id, p.noteId))
)

// Triggers demand the invited address, then award the points and add the skills.
const setReceiver = prepare((p: { userId: string; id: string }) =>
  update(notes)
    .set({ receiver_id: lockedUserId(p.userId) })
    .where(and(eq(notes.id, p.id), isNull(notes.receiver_id)))
)

export async function listWaitingNotes(
  db: Connection,
  viewerId: string,
  params: PageParams
): Promise<Page<Note>> {
  return mapPage(
    await readPage(params, newestFirst, slice =>
      selectWaiting(db, { ...slice, viewerId, ownerId: viewerId })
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

function closedInvitation(): ApiError {
  return new ApiError(
    "bad_link",
    "This invitation is no longer open. Any note that still waits for you is at the top of your Feed."
  )
}

/** Claiming one's own note again returns it unchanged. */
export async function claimNote(
  db: Connection,
  userId: string,
  { token = "", note_id }: Claim
): Promise<Note> {
  const id =
    note_id ?? (await selectByToken(db, { hash: hashText(token) }))[0]?.note_id
  if (!id) throw closedInvitation()

  await setReceiver(db, { userId, id })
  const note = found(await findNote(db, userId, id), "note")
  if (note.receiver.id !== userId) {
    throw token
      ? closedInvitation()
      : new ApiError("forbidden", "This note thanks someone else.")
  }
  return note
}
