import { sql, type SQL } from "drizzle-orm"
import type { Connection } from "../db/database"
import type { linkPurpose } from "../db/schema/auth"
import { statement } from "../db/statement"
import { ApiError } from "../http/api-error"
import { countAttempt } from "./attempts"
import { hashText, newToken } from "./tokens"

export type LinkPurpose = (typeof linkPurpose.enumValues)[number]

export type Link = {
  id: string
  purpose: LinkPurpose
  email: string
  user_id: string | null
  password_hash: string | null
}

type NewLink = Pick<Link, "purpose" | "email"> &
  Partial<Pick<Link, "user_id" | "password_hash">>

function expiry(purpose: SQL): SQL {
  return sql`now() + case ${purpose} when 'sign_in' then interval '10 minutes' else interval '24 hours' end`
}

const insertLink = statement<NewLink>(
  p => sql`
    insert into links (purpose, email, user_id, password_hash, expires_at)
    values (${p.purpose}, ${p.email}, ${p.user_id}, ${p.password_hash},
      ${expiry(sql`${p.purpose}::link_purpose`)})`
)

const setToken = statement<{ id: string; hash: string }>(
  p => sql`
    update links set token_hash = ${p.hash}, expires_at = ${expiry(sql`purpose`)}
    where id = ${p.id}`
)

const selectLink = statement<{ hash: string }, Link>(
  p => sql`
    select id, purpose, email, user_id, password_hash from links
    where token_hash = ${p.hash} and expires_at > now()`
)

const deleteLink = statement<{ id: string }, object>(
  p => sql`delete from links where id = ${p.id} returning true`
)

export function badLink(): ApiError {
  return new ApiError(
    "bad_link",
    "This link has expired or was already used. Ask for a new one."
  )
}

/** A trigger queues the mail in the same transaction. */
export async function mailLink(
  db: Connection,
  ip: string,
  link: NewLink
): Promise<void> {
  await countAttempt(db, "link_mails", { subject: link.email, ip })
  await insertLink(db, link)
}

/** Called as the mail leaves, so the link's life starts then. */
export async function mintLinkToken(
  db: Connection,
  id: string
): Promise<string> {
  const token = newToken()
  await setToken(db, { id, hash: hashText(token) })
  return token
}

export async function findLink(
  db: Connection,
  token: string
): Promise<Link | undefined> {
  const [link] = await selectLink(db, { hash: hashText(token) })
  return link
}

/** Of two uses at once, only one deletes the row. */
export async function spendLink(tx: Connection, { id }: Link): Promise<void> {
  const [spent] = await deleteLink(tx, { id })
  if (!spent) throw badLink()
}
