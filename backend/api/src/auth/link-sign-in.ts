import type { Session, VerifyLinkInput } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import type { Services } from "../services"
import { limitGuesses } from "./attempts"
import { badLink, findLink, spendLink } from "./links"
import { passwordMatches, wrongPassword } from "./passwords"
import { openSession } from "./sessions"

// Two links to one new address may be opened together.
const lockAddress = statement<{ email: string }>(
  p => sql`select pg_advisory_xact_lock(hashtext(${p.email}))`
)

// No row when the address is a further one on some account: only the first signs in.
const findOrCreateUser = statement<{ email: string }, { id: string }>(
  p => sql`
    with owner as (
      select id, users.email from addresses join users on id = user_id where addresses.email = ${p.email}
    ), created as (
      insert into users (email) select ${p.email} where not exists (select from owner) returning id
    )
    select id from owner where email = ${p.email} union all select id from created`
)

const setPassword = statement<{ id: string; hash: string }>(
  p => sql`update users set password_hash = ${p.hash} where id = ${p.id}`
)

const endOtherWaysIn = statement<{ id: string; email: string }>(
  p => sql`
    with ended as (delete from sessions where user_id = ${p.id})
    delete from links where email = ${p.email} and purpose <> 'address'`
)

/** Takes a magic link, or a sign-up's link together with its password. */
export async function signInWithLink(
  { db, standIn }: Services,
  ip: string,
  { token, password = "" }: VerifyLinkInput
): Promise<Session> {
  const link = await findLink(db, token)
  if (!link && standIn) {
    return db.transaction(async tx =>
      openSession(tx, await accountFor(tx, standIn.addressForUnknownToken()))
    )
  }
  if (!link || link.purpose === "address") throw badLink()

  const { email, password_hash: hash } = link
  if (hash) {
    const right = await limitGuesses(
      db,
      "wrong_passwords",
      { subject: email, ip },
      () => passwordMatches(hash, password)
    )
    if (!right)
      throw wrongPassword(
        "Enter the password that you chose when you asked for this link."
      )
  }

  return db.transaction(async tx => {
    const id = await accountFor(tx, email)
    await spendLink(tx, link)
    if (hash) {
      await setPassword(tx, { id, hash })
      await endOtherWaysIn(tx, { id, email })
    }
    return openSession(tx, id)
  })
}

async function accountFor(tx: Connection, email: string): Promise<string> {
  await lockAddress(tx, { email })
  const [user] = await findOrCreateUser(tx, { email })
  if (!user) throw badLink()
  return user.id
}
