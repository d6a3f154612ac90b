import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { ApiError, found } from "../http/api-error"

const selectThread = statement<
  { viewerId: string; id?: string },
  { thread_id: string; allowed: boolean }
>(
  p => sql`
    select thread_id, ${p.viewerId}::uuid in (receiver_id, helper_id) as allowed
    from meetings where thread_id = ${p.id} or id = ${p.id}::uuid`
)

function notYours(): ApiError {
  return new ApiError(
    "forbidden",
    "Only its two people can open this conversation."
  )
}

/** The thread's id. A link in mail knows only the meeting's, so that is taken too. */
export async function readableThread(
  db: Connection,
  viewerId: string,
  id: string
): Promise<string> {
  const thread = found(await selectThread(db, { viewerId, id }), "conversation")
  if (!thread.allowed) throw notYours()
  return thread.thread_id
}

/** For a socket, which is refused alike when there is no such thread. */
export async function requireOwnThread(
  db: Connection,
  viewerId: string,
  id: string | undefined
): Promise<void> {
  const [thread] = await selectThread(db, { viewerId, id })
  if (!thread?.allowed || thread.thread_id !== id) throw notYours()
}
