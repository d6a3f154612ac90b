import { count, eq, ne, sql } from "drizzle-orm"
import { select } from "../../db/builder"
import { groups, memberships } from "./tables"

const joined = select({ group_id: memberships.group_id, total: count() })
  .from(memberships)
  .groupBy(memberships.group_id)
  .as("joined")

export const GROUP_INVARIANTS = {
  "a group's count is the number of its members": select({ id: groups.id })
    .from(groups)
    .leftJoin(joined, eq(joined.group_id, groups.id))
    .where(ne(groups.member_count, sql`coalesce(${joined.total}, 0)`)),
}
