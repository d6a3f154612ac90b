import { GROUP_KINDS } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"
import { users } from "../users/tables"

export const groupKind = pgEnum("group_kind", GROUP_KINDS)

export const groups = pgTable(
  "groups",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    kind: groupKind().notNull(),
    email_domain: text(),
    invite_code: text(),
    member_count: integer().notNull().default(0),
    /** What the list is searched and sorted by. */
    folded: text()
      .notNull()
      .generatedAlwaysAs(
        sql`fold(name || chr(10) || coalesce(email_domain, ''))`
      ),
  },
  table => [
    check("group_name_length", sql`length(name) between 1 and 120`),
    index("groups_by_name").on(sql`folded collate "C"`, table.id),
    index("groups_by_domain").on(table.email_domain),
  ]
)

export const memberships = pgTable(
  "memberships",
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    group_id: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    joined_at: instant().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.user_id, table.group_id] }),
    index("memberships_by_group").on(table.group_id),
  ]
)

/** Outlives the account. One person's addresses share a `removal_id`. */
export const removedAddresses = pgTable(
  "removed_addresses",
  {
    group_id: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    address_hash: text().notNull(),
    removal_id: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.group_id, table.address_hash] })]
)
