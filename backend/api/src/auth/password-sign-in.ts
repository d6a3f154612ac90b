import type { Credentials, Session } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Database } from "../db/database"
import { statement } from "../db/statement"
import { ApiError } from "../http/api-error"
import { signsInWith } from "../users/sign-in-address"
import { limitGuesses } from "./attempts"
import { passwordMatches, wrongPassword } from "./passwords"
import { openSession } from "./sessions"

const WRONG = "That address and password do not match."

type Account = { id: string; password_hash: string | null }

const selectAccount = statement<{ email: string }, Account>(
  p => sql`select id, password_hash from users where ${signsInWith(p.email)}`
)

// Each costs a hash to check, so only the latest few are.
const selectPendingSignUps = statement<
  { email: string },
  { password_hash: string }
>(
  p => sql`
    select password_hash from links
    where email = ${p.email} and purpose = 'sign_up' and expires_at > now()
    order by created_at desc limit 5`
)

const holdPassword = statement<Account, object>(
  p =>
    sql`select from users where id = ${p.id} and password_hash = ${p.password_hash} for share`
)

export async function signInWithPassword(
  db: Database,
  ip: string,
  { email, password }: Credentials
): Promise<Session> {
  const [account] = await selectAccount(db, { email })
  let confirmed = false

  const known = await limitGuesses(
    db,
    "wrong_passwords",
    { subject: email, ip },
    async () => {
      confirmed = await passwordMatches(account?.password_hash, password)
      return confirmed || isPending(db, { email, password })
    }
  )
  if (!known) throw wrongPassword(WRONG)
  if (!account || !confirmed) {
    throw new ApiError(
      "unconfirmed",
      "Confirm your address first: open the link that we mailed you."
    )
  }

  return db.transaction(async tx => {
    // A new password set meanwhile has ended the other sessions; this one must not slip in.
    const [unchanged] = await holdPassword(tx, account)
    if (!unchanged) throw wrongPassword(WRONG)
    return openSession(tx, account.id)
  })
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
