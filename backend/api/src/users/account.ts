import type { Me, Preferences } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { found } from "../http/api-error"
import { countUnread } from "../meetings/unread"
import { profileColumns, type ProfileRow, toProfile } from "./profiles"

const selectMe = statement<
  { id: string },
  ProfileRow & Omit<Me, "can_request" | "badge">
>(
  p => sql`
    select ${profileColumns(p.id)}, email, email_notifications, name <> '' as profile_complete,
      array(select email from addresses where user_id = users.id order by confirmed_at, email) as addresses,
      json_build_object(
        'incoming', ${countUnread("helper", p.id)},
        'outgoing', ${countUnread("receiver", p.id)}) as unread
    from users where id = ${p.id} and deleted_at is null`
)

const updatePreferences = statement<Preferences & { id: string }>(
  p => sql`
    update users set
      time_zone = coalesce(${p.time_zone}, time_zone),
      email_notifications = coalesce(${p.email_notifications}, email_notifications)
    where id = ${p.id} and deleted_at is null`
)

const callDeleteAccount = statement<{ id: string }>(
  p => sql`select delete_account(email) from users where id = ${p.id}`
)

export async function readMe(db: Connection, id: string): Promise<Me> {
  const me = toProfile(found(await selectMe(db, { id }), "account"))
  return { ...me, badge: me.unread.incoming + me.unread.outgoing }
}

export async function savePreferences(
  db: Connection,
  id: string,
  preferences: Preferences
): Promise<void> {
  await updatePreferences(db, { ...preferences, id })
}

export async function deleteAccount(db: Connection, id: string): Promise<void> {
  await callDeleteAccount(db, { id })
}
