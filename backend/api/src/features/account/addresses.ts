import { and, eq, sql } from "drizzle-orm"
import { insertInto, select } from "../../db/builder"
import type { Connection, Database } from "../../db/database"
import { NOW } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { ApiError } from "../../http/api-error"
import { AUTH_CALLS } from "../auth/limits"
import { badLink, findLink, mailLink, spendLink } from "../auth/links"
import { countAttempt } from "../limits/attempts"
import { ownerOf } from "../users/lookup"
import { addresses, users } from "../users/tables"

type Address = { userId: string; email: string }

const requireRoom = prepare(
  (p: Address) => sql`select require_room_for_address(${p.userId})`
)

const insertAddress = prepare((p: Address) =>
  insertInto(addresses).select(
    select({ email: sql`${p.email}`, user_id: users.id, confirmed_at: NOW })
      .from(users)
      .where(
        and(
          eq(users.id, p.userId),
          sql`${users.id} is distinct from ${ownerOf(p.email)}`
        )
      )
  )
)

/** Answers alike whether or not the address is taken; only its owner learns that. */
export async function askToAddAddress(
  db: Connection,
  userId: string,
  ip: string,
  email: string
): Promise<void> {
  await countAttempt(db, AUTH_CALLS, { subject: ip })
  await requireRoom(db, { userId, email })
  await mailLink(db, ip, { purpose: "address", email, user_id: userId })
}

export async function confirmAddress(
  db: Database,
  userId: string,
  token: string
): Promise<void> {
  const link = await findLink(db, token)
  if (link?.purpose !== "address") throw badLink()
  if (link.user_id !== userId) {
    throw new ApiError(
      "forbidden",
      "This link is for another account. Sign in to the account that asked for it."
    )
  }
  await db.transaction(async tx => {
    await insertAddress(tx, { userId, email: link.email })
    await spendLink(tx, link)
  })
}
