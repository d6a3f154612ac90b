import type { Note } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { ApiError, found } from "../http/api-error"
import { findNote } from "./view"

const updateHidden = statement<{
  senderId: string
  id: string
  hidden: boolean
}>(
  p =>
    sql`update notes set hidden_by_sender = ${p.hidden} where id = ${p.id} and sender_id = ${p.senderId}`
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
