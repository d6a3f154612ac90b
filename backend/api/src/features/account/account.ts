import type { Me, Preferences } from "@skilled-people/shared"
import { eq, sql } from "drizzle-orm"
import { select, update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { arrayOf, jsonObject, orKeep } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { found } from "../../http/api-error"
import { countUnread } from "../meetings/unread"
import { profileFields, toProfile } from "../profiles/view"
import { HAS_PROFILE, isAccount } from "../users/lookup"
import { addresses, users } from "../users/tables"

const selectMe = prepare((p: { id: string }) =>
  select({
    ...profileFields(p.id),
    // Only a deleted account has none.
    email: sql<string>`${users.email}`,
    email_notifications: users.email_notifications,
    profile_complete: HAS_PROFILE,
    addresses: arrayOf(
      select({ email: addresses.email })
        .from(addresses)
        .where(eq(addresses.user_id, users.id))
        .orderBy(addresses.confirmed_at, addresses.email)
    ),
    unread: jsonObject({
      incoming: countUnread("helper", p.id),
      outgoing: countUnread("receiver", p.id),
    }),
  })
    .from(users)
    .where(isAccount(p.id))
)

const updatePreferences = prepare((p: Preferences & { id: string }) =>
  update(users)
    .set({
      time_zone: orKeep(p.time_zone, users.time_zone),
      email_notifications: orKeep(
        p.email_notifications,
        users.email_notifications
      ),
    })
    .where(isAccount(p.id))
)

const callDeleteAccount = prepare((p: { id: string }) =>
  select({ outcome: sql`delete_account(${users.email})` })
    .from(users)
    .where(eq(users.id, p.id))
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
