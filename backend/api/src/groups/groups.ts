import {
  type Group,
  type GroupParams,
  idField,
  type Page,
} from "@skilled-people/shared"
import { type Placeholder, sql, type SQL } from "drizzle-orm"
import * as z from "zod"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { found } from "../http/api-error"
import { type Order, readPage, type Slice, textKey } from "../http/paging"

function groupsAsSeenBy(viewerId: Placeholder): SQL {
  return sql`(
    select id, name, kind, email_domain, invite_code is not null as has_code, member_count,
      id in (select group_id from memberships where user_id = ${viewerId}) as joined,
      coalesce(email_domain in (select split_part(email, '@', 2) from addresses where user_id = ${viewerId}), false)
        and not was_removed(id, ${viewerId}) as can_join
    from groups) groups`
}

const groupKey = z.object({
  outside: z.boolean(),
  closed: z.boolean(),
  name: textKey,
  id: idField,
})
type GroupKey = z.infer<typeof groupKey>

/** The member's own groups, then those that one tap joins, then the rest. */
const nearestFirst: Order<Group, GroupKey> = {
  key: groupKey,
  start: {
    outside: false,
    closed: false,
    name: "",
    id: "00000000-0000-0000-0000-000000000000",
  },
  keyOf: ({ joined, can_join, name, id }) => ({
    outside: !joined,
    closed: !joined && !can_join,
    name,
    id,
  }),
}

const selectGroups = statement<
  Slice<GroupKey> & { viewerId: string; q?: string; joined?: boolean },
  Group
>(p => {
  const key = sql`not joined, not (joined or can_join), fold(name), id`
  return sql`
    select * from ${groupsAsSeenBy(p.viewerId)}
    where joined = coalesce(${p.joined}, joined)
      and strpos(fold(concat_ws(' ', name, email_domain)), fold(coalesce(${p.q}, ''))) > 0
      and (${key}) > (${p.outside}, ${p.closed}, fold(${p.name}), ${p.id}::uuid)
    order by ${key} limit ${p.limit}`
})

const selectGroup = statement<{ viewerId: string; id: string }, Group>(
  p => sql`select * from ${groupsAsSeenBy(p.viewerId)} where id = ${p.id}`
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
