import { sql, type SQL, type SQLWrapper } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"

export type Role = "receiver" | "helper"

export const IS_STALE = sql`is_stale(status, proposed_times)`

export function isUnread(role: Role): SQL {
  return sql`(${sql.raw(`${role}_unread`)} and (written_while_stale or not ${IS_STALE}))`
}

export function hasRole(role: Role, userId: SQLWrapper): SQL {
  return sql`${sql.raw(`${role}_id`)} = ${userId}`
}

export function countUnread(role: Role, userId: SQLWrapper): SQL {
  return sql`(select count(*) from meetings where ${hasRole(role, userId)} and ${isUnread(role)})`
}

// The event clears the badge on the member's other devices.
const clearUnread = statement<{ userId: string; id: string }>(
  p => sql`
    update meetings set
      receiver_unread = receiver_unread and receiver_id <> ${p.userId},
      helper_unread = helper_unread and helper_id <> ${p.userId}
    where id = ${p.id}
      and (receiver_unread and receiver_id = ${p.userId} or helper_unread and helper_id = ${p.userId})
    returning announce('read', array[${p.userId}::uuid], id)`
)

export async function markRead(
  db: Connection,
  userId: string,
  id: string
): Promise<void> {
  await clearUnread(db, { userId, id })
}
