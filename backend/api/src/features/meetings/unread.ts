import { and, eq, lte, ne, or, sql, type SQL } from "drizzle-orm"
import { update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { countOf, type Id } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { LAST_INTEGER } from "../../http/paging"
import { meetings } from "./tables"
import { IS_STALE } from "./turn"

export type Role = "receiver" | "helper"

export function isUnread(role: Role): SQL<boolean> {
  return sql`(${meetings[`${role}_unread`]} and (${meetings.written_while_stale} or not ${IS_STALE}))`
}

export function hasRole(role: Role, userId: Id): SQL<boolean> {
  return sql`${meetings[`${role}_id`]} = ${userId}`
}

export function countUnread(role: Role, userId: Id): SQL<number> {
  return countOf(meetings, and(hasRole(role, userId), isUnread(role)))
}

const clearUnread = prepare((p: { userId: string; id: string; seq: number }) =>
  update(meetings)
    .set({
      receiver_unread: and(
        meetings.receiver_unread,
        ne(meetings.receiver_id, p.userId)
      ),
      helper_unread: and(
        meetings.helper_unread,
        ne(meetings.helper_id, p.userId)
      ),
    })
    .where(
      and(
        eq(meetings.id, p.id),
        lte(meetings.message_count, p.seq),
        or(
          and(meetings.receiver_unread, hasRole("receiver", p.userId)),
          and(meetings.helper_unread, hasRole("helper", p.userId))
        )
      )
    )
    // The event clears the badge on the member's other devices.
    .returning({
      announce: sql`announce('read', array[${p.userId}::uuid], ${meetings.id})`,
    })
)

/** A message after `seq` has not been seen, so its meeting stays unread. */
export async function markRead(
  db: Connection,
  userId: string,
  id: string,
  seq: number = LAST_INTEGER
): Promise<void> {
  await clearUnread(db, { userId, id, seq })
}
