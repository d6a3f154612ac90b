import type { Credentials, Session } from "@skilled-people/shared"
import { and, desc, eq, gt } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Database } from "../../db/database"
import { NOW } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { ApiError } from "../../http/api-error"
import { queueSignedOutWrite } from "../../http/write-queue"
import { limitGuesses } from "../limits/attempts"
import { resolveAddress, signsInWith } from "../users/lookup"
import { users } from "../users/tables"
import { WRONG_PASSWORDS } from "./limits"
import { passwordMatches, wrongPassword } from "./passwords"
import { openSession } from "./sessions"
import { links } from "./tables"

const WRONG = "That address and password do not match."

const selectAccount = prepare((p: { email: string }) =>
  select({ id: users.id, password_hash: users.password_hash })
    .from(users)
    .where(signsInWith(p.email))
)

// Each costs a hash to check, so only the latest few are.
const selectPendingSignUps = prepare((p: { email: string }) =>
  select({ password_hash: links.password_hash })
    .from(links)
    .where(
      and(
        eq(links.email, p.email),
        eq(links.purpose, "sign_up"),
        gt(links.expires_at, NOW)
      )
    )
    .orderBy(desc(links.created_at))
    .limit(5)
)

const holdPassword = prepare((p: { id: string }) =>
  select({ password_hash: users.password_hash })
    .from(users)
    .where(eq(users.id, p.id))
    .for("share")
)

export async function signInWithPassword(
  db: Database,
  ip: string,
  { email: typed, password }: Credentials
): Promise<Session> {
  const { email } = await resolveAddress(db, typed)
  const [account] = await selectAccount(db, { email })
  let confirmed = false

  const known = await limitGuesses(
    db,
    WRONG_PASSWORDS,
    { subject: email, ip },
    async () => {
      confirmed = await passwordMatches(account?.password_hash, password)
      return confirmed || isPending(db, { email, password })
    }
  )
  if (!known) throw wrongPassword(WRONG)
  if (!account || !confirmed) {
    // A further address gets the same answer, or anyone could learn that it is one.
    throw new ApiError(
      "unconfirmed",
      "Not confirmed yet: open the link in our mail. If the mail has no link, use the address that you signed up with."
    )
  }

  return queueSignedOutWrite(email, () =>
    db.transaction(async tx => {
      // A new password set meanwhile has ended the other sessions; this one must not slip in.
      const [current] = await holdPassword(tx, account)
      if (current?.password_hash !== account.password_hash)
        throw wrongPassword(WRONG)
      return openSession(tx, account.id)
    })
  )
}

async function isPending(
  db: Database,
  { email, password }: Credentials
): Promise<boolean> {
  for (const signUp of await selectPendingSignUps(db, { email })) {
    if (await passwordMatches(signUp.password_hash, password)) return true
  }
  return false
}
