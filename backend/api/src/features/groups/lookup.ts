import { and, eq, inArray, min, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { select } from "../../db/builder"
import { type Id, type Rows, scalar } from "../../db/expressions"
import { groups, memberships } from "./tables"

const own = alias(memberships, "own")

export function groupIdsOf(userId: Id): Rows<{ group_id: string }> {
  return select({ group_id: own.group_id })
    .from(own)
    .where(eq(own.user_id, userId))
}

/** The name of one group that both belong to. */
export function sharedGroupName(one: Id, other: Id): SQL<string | null> {
  return scalar(
    select({ name: min(groups.name) })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.group_id))
      .where(
        and(
          eq(memberships.user_id, one),
          inArray(memberships.group_id, groupIdsOf(other))
        )
      )
  )
}
