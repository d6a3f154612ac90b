import {
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"
import { meetings } from "../meetings/tables"
import { users } from "../users/tables"

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    thread_id: text()
      .notNull()
      .references(() => meetings.thread_id, { onDelete: "cascade" }),
    seq: integer().notNull().default(0),
    sender_id: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    sent_at: instant().notNull().defaultNow(),
  },
  table => [
    unique("messages_in_order").on(table.thread_id, table.seq),
    index("messages_by_sender").on(table.sender_id, table.sent_at),
  ]
)
