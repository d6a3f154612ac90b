import { not } from "drizzle-orm"
import type { SubqueryWithSelection } from "drizzle-orm/pg-core"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import type { Rows } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { hashText } from "../../tokens"
import { users } from "../users/tables"
import { authenticate, isSignedIn, NEEDS_RENEWAL } from "./sessions"
import { sessions } from "./tables"

const VIEWER = {
  id: users.id,
  person: users.person,
  time_zone: users.time_zone,
}

export type ViewerRead<Params, Row> = (
  db: Connection,
  token: string,
  params: Params
) => Promise<Row[]>

/**
 * Prepares a read that looks up the session in the same round trip, for the busiest reads.
 * It selects from `viewer`, so without a session it has no rows to give.
 */
export function readAsViewer<Params extends object, Row>(
  build: (
    viewer: SubqueryWithSelection<typeof VIEWER, "viewer">,
    placeholders: Params
  ) => Rows<Row>
): ViewerRead<Params, Row> {
  const read = prepare((p: Params & { hash: string }) =>
    build(
      select(VIEWER)
        .from(sessions)
        .innerJoin(users, isSignedIn(p.hash))
        .where(not(NEEDS_RENEWAL))
        .limit(1)
        .as("viewer"),
      p
    )
  )

  return async (db, token, params) => {
    const values = { ...params, hash: hashText(token) }
    const rows = await read(db, values)
    if (rows.length > 0) return rows
    // There is nothing, or the session is over, or it is idle and gets renewed here.
    await authenticate(db, token)
    return read(db, values)
  }
}
