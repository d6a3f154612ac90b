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
import { createOrFind } from "../http/create-once"
import { LAST_INTEGER, type Order, readPage, type Slice } from "../http/paging"
import { readableThread } from "./access"

const MESSAGE_COLUMNS = sql`
  id, seq, text, ${iso(sql`sent_at`)} as sent_at,
  (select id from users where id = sender_id and deleted_at is null) as sender_id`

const latestFirst: Order<Message, { seq: number }> = {
  key: z.object({ seq: z.int32() }),
  start: { seq: LAST_INTEGER },
  keyOf: ({ seq }) => ({ seq }),
}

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
    values (${p.id}, ${p.threadId}, ${p.senderId}, ${p.text})`
)

export async function listMessages(
  db: Connection,
  viewerId: string,
  threadOrMeetingId: string,
  params: PageParams
): Promise<Page<Message>> {
  const threadId = await readableThread(db, viewerId, threadOrMeetingId)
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
export function storeMessage(
  db: Connection,
  senderId: string,
  threadId: string,
  frame: OutgoingFrame
): Promise<Message | undefined> {
  return createOrFind(frame.id, {
    create: async id => {
      await insertMessage(db, { ...frame, id, senderId, threadId })
      return undefined
    },
    find: async id => {
      const first = await findMessage(db, threadId, id)
      return first?.sender_id === senderId ? first : undefined
    },
  })
}
