import type { Session } from "@skilled-people/shared"
import { type Placeholder, sql, type SQL } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { ApiError } from "../http/api-error"
import { hashText, newToken } from "./tokens"

export type Viewer = { id: string; sessionId: string; hasProfile: boolean }

export const SESSION_IS_LIVE = sql`(last_used_at > now() - interval '90 days')`

/** The one row, or none, of the Viewer whose token has this hash. */
export function viewerWith(hash: Placeholder): SQL {
  return sql`(
    select user_id as id, sessions.id as "sessionId", name <> '' as "hasProfile", person, time_zone,
      last_used_at < now() - interval '1 hour' as idle
    from sessions join users on users.id = user_id
    where token_hash = ${hash} and ${SESSION_IS_LIVE} and deleted_at is null limit 1) viewer`
}

const selectViewer = statement<{ hash: string }, Viewer & { idle: boolean }>(
  p =>
    sql`select id, "sessionId", "hasProfile", idle from ${viewerWith(p.hash)}`
)

const touchSession = statement<{ id: string }>(
  p => sql`update sessions set last_used_at = now() where id = ${p.id}`
)

const insertSession = statement<{ userId: string; hash: string }>(
  p =>
    sql`insert into sessions (user_id, token_hash) values (${p.userId}, ${p.hash})`
)

const deleteSession = statement<{ id: string }>(
  p => sql`delete from sessions where id = ${p.id}`
)

export function bearerToken(header?: string | null): string | undefined {
  return header?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function refuseSignedOut(): never {
  throw new ApiError("unauthenticated", "Sign in to continue.")
}

export async function authenticate(
  db: Connection,
  token: string | undefined
): Promise<Viewer> {
  const [viewer] = token
    ? await selectViewer(db, { hash: hashText(token) })
    : []
  if (!viewer) refuseSignedOut()
  // At most once an hour, so that reading stays a read.
  if (viewer.idle) await touchSession(db, { id: viewer.sessionId })
  return viewer
}

/** The viewer's id, for a write that others will see. */
export function authorId(viewer: Viewer): string {
  if (!viewer.hasProfile) {
    throw new ApiError("profile_incomplete", "Set up your profile first.")
  }
  return viewer.id
}

export async function openSession(
  db: Connection,
  userId: string
): Promise<Session> {
  const token = newToken()
  await insertSession(db, { userId, hash: hashText(token) })
  return { token }
}

export async function endSession(db: Connection, id: string): Promise<void> {
  await deleteSession(db, { id })
}
