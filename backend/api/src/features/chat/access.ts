import { eq, or, sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { ApiError, found } from "../../http/api-error"
import { meetings } from "../meetings/tables"

const selectThread = prepare((p: { viewerId: string; id: string }) =>
  select({
    thread_id: meetings.thread_id,
    allowed: sql<boolean>`${p.viewerId}::uuid in (${meetings.receiver_id}, ${meetings.helper_id})`,
  })
    .from(meetings)
    .where(or(eq(meetings.thread_id, p.id), eq(meetings.id, p.id)))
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
  const [thread] = id ? await selectThread(db, { viewerId, id }) : []
  if (!thread?.allowed || thread.thread_id !== id) throw notYours()
}
