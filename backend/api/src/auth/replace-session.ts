import type { Session } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { bearerToken } from "./sessions"
import { hashText } from "./tokens"

const deleteByToken = statement<{ hash: string }>(
  p => sql`delete from sessions where token_hash = ${p.hash}`
)

/** A device that signs in again forgets its old token, which must not live on. */
export async function replaceSession(
  db: Connection,
  request: Request,
  next: Session
): Promise<Session> {
  const old = bearerToken(request.headers.get("authorization"))
  if (old) await deleteByToken(db, { hash: hashText(old) })
  return next
}
