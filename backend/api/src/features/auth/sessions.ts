import type { Session } from "@skilled-people/shared"
import { and, eq, gt, not, sql, type SQL } from "drizzle-orm"
import { deleteFrom, insertInto, select, update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { NOW } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { ApiError, signedOut } from "../../http/api-error"
import type { Viewer } from "../../http/router"
import { hashText, newToken } from "../../tokens"
import { HAS_PROFILE, isAccount } from "../users/lookup"
import { users } from "../users/tables"
import { sessions } from "./tables"

const IS_LIVE = gt(sessions.last_used_at, sql`now() - interval '90 days'`)

/** A session is renewed at most once an hour, so that reading stays a read. */
export const NEEDS_RENEWAL = sql<boolean>`${sessions.last_used_at} < now() - interval '1 hour'`

/** A condition on `sessions` and `users`: the session with this hash is live, and theirs. */
export function isSignedIn(hash: string): SQL | undefined {
  return and(
    eq(sessions.token_hash, hash),
    IS_LIVE,
    isAccount(sessions.user_id)
  )
}

const selectViewer = prepare((p: { hash: string }) =>
  select({
    id: users.id,
    sessionId: sessions.id,
    hasProfile: HAS_PROFILE,
    needsRenewal: NEEDS_RENEWAL,
  })
    .from(sessions)
    .innerJoin(users, isSignedIn(p.hash))
)

const renewSession = prepare((p: { id: string }) =>
  update(sessions).set({ last_used_at: NOW }).where(eq(sessions.id, p.id))
)

const insertSession = prepare((p: { userId: string; hash: string }) =>
  insertInto(sessions).values({ user_id: p.userId, token_hash: p.hash })
)

const deleteSession = prepare((p: { hash: string }) =>
  deleteFrom(sessions).where(eq(sessions.token_hash, p.hash))
)

export const sweepSessions = prepare(() =>
  deleteFrom(sessions).where(not(IS_LIVE))
)

export async function authenticate(
  db: Connection,
  token: string | undefined
): Promise<Viewer> {
  const [viewer] = token
    ? await selectViewer(db, { hash: hashText(token) })
    : []
  if (!viewer) throw signedOut()
  if (viewer.needsRenewal) await renewSession(db, { id: viewer.sessionId })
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

export async function endSession(
  db: Connection,
  token: string | undefined
): Promise<void> {
  if (token) await deleteSession(db, { hash: hashText(token) })
}
