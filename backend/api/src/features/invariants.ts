import type { Connection } from "../db/database"
import { prepare } from "../db/prepare"
import { CHAT_INVARIANTS } from "./chat/invariants"
import { GROUP_INVARIANTS } from "./groups/invariants"
import { POINT_INVARIANTS } from "./points/invariants"
import { SEARCH_INVARIANTS } from "./search/invariants"

// What the triggers keep true, each with a query for the rows where it is not.
const INVARIANTS = {
  ...POINT_INVARIANTS,
  ...SEARCH_INVARIANTS,
  ...GROUP_INVARIANTS,
  ...CHAT_INVARIANTS,
}

export async function findBrokenInvariants(db: Connection): Promise<string[]> {
  const broken: string[] = []
  for (const [invariant, exceptions] of Object.entries(INVARIANTS)) {
    // No limit: it would have the planner bet on an early find, and as a rule there is none.
    const rows = await prepare(() => exceptions)(db, {})
    if (rows.length > 0) broken.push(invariant)
  }
  return broken
}
