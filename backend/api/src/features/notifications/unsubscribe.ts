import { sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { newToken } from "../../tokens"

const selectToken = prepare((p: { email: string; fresh: string }) =>
  select({ token: sql<string | null>`held` }).from(
    sql`issue_unsubscribe_token(${p.email}, ${p.fresh}) held`
  )
)

export const unsubscribe = prepare(
  (p: { token: string }) => sql`select unsubscribe(${p.token})`
)

/** Undefined for someone who has refused invitations. */
export async function unsubscribeTokenOf(
  db: Connection,
  email: string
): Promise<string | undefined> {
  const [reader] = await selectToken(db, { email, fresh: newToken() })
  return reader?.token ?? undefined
}
