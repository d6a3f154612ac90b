import { eq, ne } from "drizzle-orm"
import { select } from "../../db/builder"
import { users } from "../users/tables"
import { searchEntries } from "./tables"

export const SEARCH_INVARIANTS = {
  "search ranks members by their points": select({ id: users.id })
    .from(searchEntries)
    .innerJoin(users, eq(users.id, searchEntries.user_id))
    .where(ne(searchEntries.points, users.points)),
}
