import {
  and,
  eq,
  getTableColumns,
  gt,
  lt,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm"
import { deleteFrom, insertInto, select, update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { NOW } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { ApiError } from "../../http/api-error"
import { hashText, newToken } from "../../tokens"
import { countAttempt } from "../limits/attempts"
import { resolveAddress } from "../users/lookup"
import { LINK_MAILS } from "./limits"
import { hasToken, tokensSoFar } from "./mailed-tokens"
import { links } from "./tables"

type Link = typeof links.$inferSelect
type NewLink = Pick<
  typeof links.$inferInsert,
  "purpose" | "email" | "user_id" | "password_hash"
>

function lifetime(purpose: SQLWrapper): SQL {
  return sql`case ${purpose} when 'sign_in' then interval '10 minutes' else interval '24 hours' end`
}

/** Past this, whoever asked for the link has stopped waiting for its mail. */
export const IS_AWAITED = sql`${links.created_at} + ${lifetime(links.purpose)} > now()`

const TOKENS = { newest: links.token_hash, earlier: links.earlier_tokens }

const insertLink = prepare(
  ({ purpose, email, user_id, password_hash }: NewLink) =>
    insertInto(links).values({
      purpose,
      email,
      user_id,
      password_hash,
      expires_at: sql`now() + ${lifetime(sql`${purpose}::link_purpose`)}`,
    })
)

const setToken = prepare((p: { id: string; hash: string }) =>
  update(links)
    .set({
      token_hash: p.hash,
      earlier_tokens: tokensSoFar(TOKENS),
      expires_at: sql`now() + ${lifetime(links.purpose)}`,
    })
    .where(eq(links.id, p.id))
)

const selectLink = prepare((p: { hash: string }) =>
  select(getTableColumns(links))
    .from(links)
    .where(and(hasToken(TOKENS, p.hash), gt(links.expires_at, NOW)))
)

const deleteLink = prepare((p: { id: string }) =>
  deleteFrom(links).where(eq(links.id, p.id)).returning({ id: links.id })
)

export const sweepLinks = prepare(() =>
  deleteFrom(links).where(lt(links.expires_at, NOW))
)

export function badLink(): ApiError {
  return new ApiError("bad_link", "This link has expired or was already used.")
}

/** A trigger queues the mail in the same transaction. */
export async function mailLink(
  db: Connection,
  ip: string,
  link: NewLink
): Promise<void> {
  const { email, mailbox } = await resolveAddress(db, link.email)
  await countAttempt(db, LINK_MAILS, { subject: mailbox, ip })
  await insertLink(db, { ...link, email })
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
