import type {
  Message,
  OutgoingFrame,
  Page,
  PageParams,
} from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import * as z from "zod"
import type { Connection } from "../db/database"
import { iso, statement } from "../db/statement"
import { ApiError, found } from "../http/api-error"
import { LAST_INTEGER, type Order, readPage, type Slice } from "../http/paging"
import { refusalOf } from "../http/rule-errors"

const MESSAGE_COLUMNS = sql`
  id, seq, text, ${iso(sql`sent_at`)} as sent_at,
  (select id from users where id = sender_id and deleted_at is null) as sender_id`

const latestFirst: Order<Message, { seq: number }> = {
  key: z.object({ seq: z.int32() }),
  start: { seq: LAST_INTEGER },
  keyOf: ({ seq }) => ({ seq }),
}

const selectAccess = statement<
  { viewerId: string; threadId: string },
  { allowed: boolean }
>(
  p =>
    sql`select ${p.viewerId}::uuid in (receiver_id, helper_id) as allowed from meetings where thread_id = ${p.threadId}`
)

const selectMessages = statement<
  Slice<{ seq: number }> & { threadId: string },
  Message
>(
  p => sql`
    select ${MESSAGE_COLUMNS} from messages
    where thread_id = ${p.threadId} and seq < ${p.seq} order by seq desc limit ${p.limit}`
)

const selectMessage = statement<{ threadId: string; id: string }, Message>(
  p =>
    sql`select ${MESSAGE_COLUMNS} from messages where id = ${p.id} and thread_id = ${p.threadId}`
)

const insertMessage = statement<
  OutgoingFrame & { senderId: string; threadId: string }
>(
  p => sql`
    insert into messages (id, thread_id, sender_id, text)
    values (coalesce(${p.id}, gen_random_uuid()), ${p.threadId}, ${p.senderId}, ${p.text})`
)

async function requireParticipant(
  db: Connection,
  viewerId: string,
  threadId: string
): Promise<void> {
  const { allowed } = found(
    await selectAccess(db, { viewerId, threadId }),
    "conversation"
  )
  if (!allowed)
    throw new ApiError(
      "forbidden",
      "Only its two people can read this conversation."
    )
}

/** For a socket, which is refused alike when there is no such thread. */
export async function requireOwnThread(
  db: Connection,
  viewerId: string,
  threadId = ""
): Promise<void> {
  const [access] = await selectAccess(db, { viewerId, threadId })
  if (!access?.allowed)
    throw new ApiError(
      "forbidden",
      "Only its two people can join this conversation."
    )
}

export async function listMessages(
  db: Connection,
  viewerId: string,
  threadId: string,
  params: PageParams
): Promise<Page<Message>> {
  await requireParticipant(db, viewerId, threadId)
  return readPage(params, latestFirst, slice =>
    selectMessages(db, { ...slice, threadId })
  )
}

export async function findMessage(
  db: Connection,
  threadId: string,
  id: string
): Promise<Message | undefined> {
  const [message] = await selectMessage(db, { threadId, id })
  return message
}

/**
 * Stores a message, which the database then announces to both people. A repeat is
 * not announced, so its first copy is returned for the sender alone.
 */
export async function storeMessage(
  db: Connection,
  senderId: string,
  threadId: string,
  frame: OutgoingFrame
): Promise<Message | undefined> {
  try {
    await insertMessage(db, { ...frame, senderId, threadId })
    return undefined
  } catch (error) {
    const first =
      frame.id && refusalOf(error)
        ? await findMessage(db, threadId, frame.id)
        : undefined
    if (first?.sender_id !== senderId) throw error
    return first
  }
}
