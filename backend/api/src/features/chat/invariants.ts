import { eq, gt } from "drizzle-orm"
import { select } from "../../db/builder"
import { meetings } from "../meetings/tables"
import { messages } from "./tables"

export const CHAT_INVARIANTS = {
  "a thread's count covers its messages": select({ id: messages.id })
    .from(messages)
    .innerJoin(meetings, eq(meetings.thread_id, messages.thread_id))
    .where(gt(messages.seq, meetings.message_count)),
}
