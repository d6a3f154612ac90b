import { and, eq, isNull, sql, type SQL, type SQLWrapper } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { type Id, scalar } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { found } from "../../http/api-error"
import { addresses, users } from "./tables"

export const HAS_PROFILE = sql<boolean>`${users.name} <> ''`

/** A condition on `users`: this account, unless it was deleted. */
export function isAccount(id: Id): SQL | undefined {
  return and(eq(users.id, id), isNull(users.deleted_at))
}

/** The id of the account that has confirmed this address. */
export function ownerOf(email: string | SQLWrapper): SQL<string | null> {
  return scalar(
    select({ user_id: addresses.user_id })
      .from(addresses)
      .where(eq(addresses.email, email))
  )
}

/** A condition on `users`. Only `addresses` is indexed, and it holds further addresses too. */
export function signsInWith(email: string | SQLWrapper): SQL | undefined {
  return and(eq(users.id, ownerOf(email)), eq(users.email, email))
}

/** The id, once its user is locked. Every write takes that lock before any other. */
export function lockedUserId(id: string): SQL<string | null> {
  return scalar(
    select({ id: users.id })
      .from(users)
      .where(eq(users.id, id))
      .for("no key update")
  )
}

const selectAddress = prepare((p: { typed: string }) =>
  select({
    email: sql<string>`cleaned`,
    mailbox: sql<string>`mailbox_of(cleaned)`,
  }).from(sql`clean_address(${p.typed}) cleaned`)
)

/** An address as the database spells it, and the mailbox that limits count it under. */
export async function resolveAddress(
  db: Connection,
  typed: string
): Promise<{ email: string; mailbox: string }> {
  return found(await selectAddress(db, { typed }), "address")
}
