import type { Session, VerifyLinkInput } from "@skilled-people/shared"
import { and, eq, ne, sql } from "drizzle-orm"
import { deleteFrom, insertInto, select, update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { found } from "../../http/api-error"
import { queueSignedOutWrite } from "../../http/write-queue"
import type { Services } from "../../services"
import { countAttempt, forgetAttempts, limitGuesses } from "../limits/attempts"
import { ownerOf, resolveAddress } from "../users/lookup"
import { users } from "../users/tables"
import { NEW_ACCOUNTS, WRONG_PASSWORDS } from "./limits"
import { badLink, findLink, spendLink } from "./links"
import { passwordMatches, wrongPassword } from "./passwords"
import { openSession } from "./sessions"
import { links, sessions } from "./tables"

// Two links to one new address may be opened together.
const lockAddress = prepare(
  (p: { email: string }) =>
    sql`select pg_advisory_xact_lock(hashtext(${p.email}))`
)

const selectOwner = prepare((p: { email: string }) =>
  select({ id: users.id, email: users.email })
    .from(users)
    .where(eq(users.id, ownerOf(p.email)))
)

const insertUser = prepare((p: { email: string }) =>
  insertInto(users).values({ email: p.email }).returning({ id: users.id })
)

const setPassword = prepare((p: { id: string; hash: string }) =>
  update(users).set({ password_hash: p.hash }).where(eq(users.id, p.id))
)

const deleteSessions = prepare((p: { id: string }) =>
  deleteFrom(sessions).where(eq(sessions.user_id, p.id))
)

const deleteSignInLinks = prepare((p: { email: string }) =>
  deleteFrom(links).where(
    and(eq(links.email, p.email), ne(links.purpose, "address"))
  )
)

/** The address that a link would sign in. Asking spends nothing. */
export async function addressOfLink(
  { db, standIn }: Services,
  token: string
): Promise<string> {
  const link = await findLink(db, token)
  if (!link && standIn) return standIn.addressForUnknownToken()
  if (!link || link.purpose === "address") throw badLink()
  return link.email
}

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
      WRONG_PASSWORDS,
      // Counted by link, so that guesses at the old password do not block a reset.
      { subject: link.id, ip },
      () => passwordMatches(hash, password)
    )
    if (!right)
      throw wrongPassword(
        "Enter the password that you chose when you asked for this link."
      )
  }

  return queueSignedOutWrite(email, () =>
    db.transaction(async tx => {
      const id = await accountFor(tx, email)
      await spendLink(tx, link)
      if (hash) {
        await setPassword(tx, { id, hash })
        await deleteSessions(tx, { id })
        await deleteSignInLinks(tx, { email })
        await forgetAttempts(tx, WRONG_PASSWORDS, email)
      }
      return openSession(tx, id)
    })
  )
}

async function accountFor(tx: Connection, email: string): Promise<string> {
  await lockAddress(tx, { email })
  const [owner] = await selectOwner(tx, { email })
  // A further address of an account does not sign in.
  if (owner && owner.email !== email) throw badLink()
  if (owner) return owner.id

  const { mailbox } = await resolveAddress(tx, email)
  await countAttempt(tx, NEW_ACCOUNTS, { subject: mailbox })
  return found(await insertUser(tx, { email }), "account").id
}
