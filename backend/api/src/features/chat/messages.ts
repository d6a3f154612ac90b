import type {
  Message,
  OutgoingFrame,
  Page,
  PageParams,
} from "@skilled-people/shared"
import { and, desc, eq, lt } from "drizzle-orm"
import * as z from "zod"
import { insertInto, select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { type Fields, iso, scalar } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { createOrFind } from "../../http/create-once"
import {
  LAST_INTEGER,
  type Order,
  readPage,
  type Slice,
} from "../../http/paging"
import { isAccount } from "../users/lookup"
import { users } from "../users/tables"
import { readableThread } from "./access"
import { messages } from "./tables"

const MESSAGE_FIELDS: Fields<Message> = {
  id: messages.id,
  seq: messages.seq,
  text: messages.text,
  sent_at: iso(messages.sent_at),
  sender_id: scalar(
    select({ id: users.id }).from(users).where(isAccount(messages.sender_id))
  ),
}

const latestFirst: Order<Message, { seq: number }> = {
  key: z.object({ seq: z.int32() }),
  start: { seq: LAST_INTEGER },
  keyOf: ({ seq }) => ({ seq }),
}

const selectMessages = prepare(
  (p: Slice<{ seq: number }> & { threadId: string }) =>
    select(MESSAGE_FIELDS)
      .from(messages)
      .where(and(eq(messages.thread_id, p.threadId), lt(messages.seq, p.seq)))
      .orderBy(desc(messages.seq))
      .limit(p.limit)
)

const selectMessage = prepare((p: { threadId: string; id: string }) =>
  select(MESSAGE_FIELDS)
    .from(messages)
    .where(and(eq(messages.id, p.id), eq(messages.thread_id, p.threadId)))
)

const insertMessage = prepare(
  (p: OutgoingFrame & { senderId: string; threadId: string }) =>
    insertInto(messages).values({
      id: p.id,
      thread_id: p.threadId,
      sender_id: p.senderId,
      text: p.text,
    })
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
