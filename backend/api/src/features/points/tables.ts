import { sql } from "drizzle-orm"
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { notes } from "../notes/tables"
import { users } from "../users/tables"

export const pointReason = pgEnum("point_reason", ["received", "sent"])

export const pointEvents = pgTable(
  "point_events",
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    note_id: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: "cascade" }),
    amount: integer().notNull(),
    reason: pointReason().notNull(),
  },
  table => [
    unique("points_once_per_note").on(table.note_id, table.reason),
    check(
      "points_match_reason",
      sql`amount = case reason when 'received' then 10 else 2 end`
    ),
    index("point_events_by_user").on(table.user_id),
  ]
)
