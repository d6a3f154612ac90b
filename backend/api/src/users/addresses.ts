import { sql } from "drizzle-orm"
import { countAttempt } from "../auth/attempts"
import { badLink, findLink, mailLink, spendLink } from "../auth/links"
import type { Connection, Database } from "../db/database"
import { statement } from "../db/statement"
import { ApiError } from "../http/api-error"

type Address = { userId: string; email: string }

const requireRoom = statement<Address>(
  p => sql`select require_room_for_address(${p.userId})`
)

const insertAddress = statement<Address>(
  p => sql`
    insert into addresses (email, user_id)
    select ${p.email}, ${p.userId}::uuid
    where not exists (select from addresses where email = ${p.email} and user_id = ${p.userId})`
)

/** Answers alike whether or not the address is taken; only its owner learns that. */
export async function askToAddAddress(
  db: Connection,
  userId: string,
  ip: string,
  email: string
): Promise<void> {
  await countAttempt(db, "auth_calls", { subject: ip })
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
