import type { Receipt } from "@skilled-people/shared"
import { and, eq } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { notFound } from "../../http/api-error"
import { messages } from "../chat/tables"
import { findOwnIntro } from "../meetings/intros"
import { findOwnNote } from "../notes/send"
import { findOwnOffer, findOwnQuery } from "../queries/writes"
import { findOwnRequest } from "../requests/request"

const selectFirstMessage = prepare((p: { thread_id: string }) =>
  select({ text: messages.text })
    .from(messages)
    .where(and(eq(messages.thread_id, p.thread_id), eq(messages.seq, 1)))
)

/** What a repeat of the write would give, without the risk of creating it. */
export async function readReceipt(
  db: Connection,
  viewerId: string,
  id: string
): Promise<Receipt> {
  const [meeting, note, query, offer, intro] = await Promise.all([
    findOwnRequest(db, viewerId, id),
    findOwnNote(db, viewerId, id),
    findOwnQuery(db, viewerId, id),
    findOwnOffer(db, viewerId, id),
    findOwnIntro(db, viewerId, id),
  ])
  if (meeting) {
    const [first] = await selectFirstMessage(db, meeting)
    return { meeting, message: first?.text }
  }
  if (!(note ?? query ?? offer ?? intro)) throw notFound("item")
  return { note, query, offer, intro }
}
