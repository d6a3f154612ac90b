import { sql, type SQL } from "drizzle-orm"
import type { Connection } from "../db/database"
import { type Slots, statement } from "../db/statement"
import { authenticate, viewerWith } from "./sessions"
import { hashText } from "./tokens"

export type ViewerStatement<Params, Row> = (
  db: Connection,
  token: string,
  params: Params
) => Promise<Row[]>

/**
 * A read that looks up the session in the same round trip, for the busiest reads.
 * It is joined to the row `viewer`, so without a session it has no rows to give.
 */
export function viewerStatement<Params extends object, Row>(
  build: (viewerId: SQL, slots: Slots<Params>) => SQL
): ViewerStatement<Params, Row> {
  const select = statement<Params & { hash: string }, Row>(
    p => sql`
      select seen.* from ${viewerWith(p.hash)}, lateral (${build(sql`viewer.id`, p)}) seen
      where not viewer.idle`
  )

  return async (db, token, params) => {
    const values = { ...params, hash: hashText(token) }
    const rows = await select(db, values)
    if (rows.length > 0) return rows
    // There is nothing, or the session is over, or it is idle and gets renewed here.
    await authenticate(db, token)
    return select(db, values)
  }
}
