import type { Note } from "@skilled-people/shared"
import { and, eq } from "drizzle-orm"
import { update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { ApiError, found } from "../../http/api-error"
import { notes } from "./tables"
import { findNote } from "./view"

const updateHidden = prepare(
  (p: { senderId: string; id: string; hidden: boolean }) =>
    update(notes)
      .set({ hidden_by_sender: p.hidden })
      .where(and(eq(notes.id, p.id), eq(notes.sender_id, p.senderId)))
)

export async function hideNote(
  db: Connection,
  senderId: string,
  id: string,
  hidden: boolean
): Promise<Note> {
  await updateHidden(db, { senderId, id, hidden })
  const note = found(await findNote(db, senderId, id), "note")
  if (note.sender.id !== senderId)
    throw new ApiError("forbidden", "Only its sender can hide a note.")
  return note
}
