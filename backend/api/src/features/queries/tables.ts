import { MEETING_MODES, QUERY_STATUSES } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import { index, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"
import { users } from "../users/tables"

// Meetings use it too, and come later in the order of features.
export const meetingMode = pgEnum("meeting_mode", MEETING_MODES)
export const queryStatus = pgEnum("query_status", QUERY_STATUSES)

export const queries = pgTable(
  "queries",
  {
    id: uuid().primaryKey().defaultRandom(),
    author_id: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    body: text().notNull().default(""),
    tags: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    mode: meetingMode(),
    status: queryStatus().notNull().default("open"),
    created_at: instant().notNull().defaultNow(),
  },
  table => [
    index("queries_in_feed")
      .on(table.created_at, table.id)
      .where(sql`status = 'open'`),
    index("queries_by_author").on(table.author_id, table.created_at, table.id),
  ]
)

export const offers = pgTable(
  "offers",
  {
    id: uuid().primaryKey().defaultRandom(),
    query_id: uuid()
      .notNull()
      .references(() => queries.id, { onDelete: "cascade" }),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    message: text(),
    created_at: instant().notNull().defaultNow(),
  },
  table => [
    unique("one_offer_per_query").on(table.query_id, table.user_id),
    index("offers_by_user").on(table.user_id, table.created_at),
  ]
)
