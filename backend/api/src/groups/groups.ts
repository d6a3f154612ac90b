import {
  type Group,
  type GroupParams,
  idField,
  type Page,
  PAGE_SIZE,
} from "@skilled-people/shared"
import { type Placeholder, sql, type SQL } from "drizzle-orm"
import * as z from "zod"
import type { Connection } from "../db/database"
import { constant, statement } from "../db/statement"
import { found } from "../http/api-error"
import { type Order, readPage, type Slice, textKey } from "../http/paging"

function ownGroups(viewerId: Placeholder): SQL {
  return sql`array(select group_id from memberships where user_id = ${viewerId})`
}

/** The columns of a GroupRow, from a row of `groups`. */
function groupColumns(viewerId: Placeholder): SQL {
  return sql`
    id, name, kind, email_domain, invite_code is not null as has_code, member_count, folded,
    id = any (${ownGroups(viewerId)}) as joined,
    case when email_domain = any (array(select split_part(email, '@', 2) from addresses where user_id = ${viewerId}))
      then domain_admits(id, ${viewerId}) and not was_removed(id, ${viewerId}) else false end as can_join`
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

const selectGroups = statement<
  Slice<GroupKey> & { viewerId: string; q?: string; joined?: boolean },
  GroupRow
>(p => {
  const matches = sql`strpos(folded, (select fold(coalesce(${p.q}, '')))) > 0`
  const byName = sql`folded collate "C", id`
  const key = sql`not joined, not (joined or can_join), ${byName}`
  // Only the member's few near groups can sort ahead; the rest are read in index order.
  return sql`
    with near as materialized (
      select ${ownGroups(p.viewerId)} || array(
        select groups.id from addresses join groups on email_domain = split_part(email, '@', 2)
        where user_id = ${p.viewerId}) as ids
    ), candidates as materialized (
      select ${groupColumns(p.viewerId)} from (
        select groups.* from (select distinct unnest(ids) as near_id from near) near,
          lateral (select * from groups where id = near_id and ${matches} limit 1) groups
        union all
        (select * from groups
          where ${p.joined}::boolean is not true and id <> all ((select ids from near)::uuid[]) and ${matches}
            and (${byName}) > (case when ${p.closed} then ${p.folded} else '' end, ${p.id}::uuid)
          order by ${byName} limit ${constant(PAGE_SIZE.max + 1)})
      ) groups)
    select * from candidates
    where joined = coalesce(${p.joined}, joined)
      and (${key}) > (${p.outside}, ${p.closed}, ${p.folded}, ${p.id}::uuid)
    order by ${key} limit ${p.limit}`
})

const selectGroup = statement<{ viewerId: string; id: string }, Group>(
  p => sql`select ${groupColumns(p.viewerId)} from groups where id = ${p.id}`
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
