import {
  type Group,
  type GroupParams,
  idField,
  type Page,
  PAGE_SIZE,
} from "@skilled-people/shared"
import { and, eq, exists, getTableColumns, sql } from "drizzle-orm"
import { unionAll } from "drizzle-orm/pg-core"
import * as z from "zod"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { type Fields, type Id, isAnyOf, type Rows } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { found } from "../../http/api-error"
import { type Order, readPage, type Slice, textKey } from "../../http/paging"
import { addresses } from "../users/tables"
import { groupIdsOf } from "./lookup"
import { groups, removedAddresses } from "./tables"

function ownDomains(viewerId: Id): Rows<{ domain: string }> {
  return select({
    domain: sql<string>`split_part(mailbox_of(${addresses.email}), '@', 2)`,
  })
    .from(addresses)
    .where(eq(addresses.user_id, viewerId))
}

function groupFields(viewerId: Id): Fields<Group> {
  const { id, name, kind, email_domain, member_count } = groups
  const joined = isAnyOf(id, groupIdsOf(viewerId))
  const onDomain = isAnyOf(email_domain, ownDomains(viewerId))
  // Spares most groups the call of a function.
  const hasRemovals = exists(
    select({ id: removedAddresses.group_id })
      .from(removedAddresses)
      .where(eq(removedAddresses.group_id, id))
  )
  return {
    id,
    name,
    kind,
    email_domain,
    member_count,
    has_code: sql`${groups.invite_code} is not null`,
    joined,
    can_join: sql`case when ${onDomain}
      then domain_admits(${id}, ${viewerId}) and not was_removed(${id}, ${viewerId}) else false end`,
    obstacle: sql`case when ${joined} then null
      when ${hasRemovals} and was_removed(${id}, ${viewerId}) then 'removed'
      when ${onDomain} is true and not domain_admits(${id}, ${viewerId}) then 'mailbox_taken' end`,
  }
}

const groupKey = z.object({
  outside: z.boolean(),
  closed: z.boolean(),
  folded: textKey,
  id: idField,
})
type GroupKey = z.infer<typeof groupKey>
type GroupRow = Group & { folded: string }

/** The member's own groups, then those that one tap joins, then the rest. */
const nearestFirst: Order<GroupRow, GroupKey> = {
  key: groupKey,
  start: {
    outside: false,
    closed: false,
    folded: "",
    id: "00000000-0000-0000-0000-000000000000",
  },
  keyOf: ({ joined, can_join, folded, id }) => ({
    outside: !joined,
    closed: !joined && !can_join,
    folded,
    id,
  }),
}

const selectGroups = prepare(
  (p: Slice<GroupKey> & GroupParams & { viewerId: string }) => {
    const matches = sql`strpos(${groups.folded}, (select fold(coalesce(${p.q}, '')))) > 0`
    const byName = sql`${groups.folded} collate "C", ${groups.id}`
    const fields = { ...groupFields(p.viewerId), folded: groups.folded }
    const isNear = sql`(${fields.joined} or ${isAnyOf(groups.email_domain, ownDomains(p.viewerId))})`

    // Only the member's few near groups can sort ahead; the rest are read in index order.
    const near = select(getTableColumns(groups))
      .from(groups)
      .where(and(isNear, matches))
    const rest = select(getTableColumns(groups))
      .from(groups)
      .where(
        and(
          sql`${p.joined}::boolean is not true`,
          sql`${isNear} is not true`,
          matches,
          sql`(${byName}) > (case when ${p.closed} then ${p.folded} else '' end, ${p.id}::uuid)`
        )
      )
      .orderBy(byName)
      .limit(PAGE_SIZE.max + 1)

    const key = sql`not ${fields.joined}, not (${fields.joined} or ${fields.can_join}), ${byName}`
    return select(fields)
      .from(unionAll(near, rest).as("groups"))
      .where(
        and(
          sql`coalesce(${p.joined} = (${fields.joined}), true)`,
          sql`(${key}) > (${p.outside}, ${p.closed}, ${p.folded}, ${p.id}::uuid)`
        )
      )
      .orderBy(key)
      .limit(p.limit)
  }
)

const selectGroup = prepare((p: { viewerId: string; id: string }) =>
  select(groupFields(p.viewerId)).from(groups).where(eq(groups.id, p.id))
)

export function listGroups(
  db: Connection,
  viewerId: string,
  params: GroupParams
): Promise<Page<Group>> {
  return readPage(params, nearestFirst, slice =>
    selectGroups(db, { ...params, ...slice, viewerId })
  )
}

export async function readGroup(
  db: Connection,
  viewerId: string,
  id: string
): Promise<Group> {
  return found(await selectGroup(db, { viewerId, id }), "group")
}
