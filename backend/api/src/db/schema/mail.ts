import { sql } from "drizzle-orm"
import { index, integer, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core"
import { links } from "./auth"
import { instant } from "./columns"
import { meetings } from "./meetings"
import { notes } from "./notes"
import { offers } from "./queries"
import { users } from "./users"

export const mailKind = pgEnum("mail_kind", [
  "link",
  "request",
  "intro",
  "new_times",
  "accepted",
  "moved",
  "declined",
  "cancelled",
  "reminder",
  "offer",
  "note",
  "invitation",
])

/** Holds ids, not words: mail is written as it leaves, and goes when its cause does. */
export const mailQueue = pgTable(
  "mail_queue",
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: mailKind().notNull(),
    user_id: uuid().references(() => users.id),
    link_id: uuid().references(() => links.id, { onDelete: "cascade" }),
    meeting_id: uuid().references(() => meetings.id, { onDelete: "cascade" }),
    note_id: uuid().references(() => notes.id, { onDelete: "cascade" }),
    offer_id: uuid().references(() => offers.id, { onDelete: "cascade" }),
    calendar_sequence: integer().notNull().default(0),
    attempts: integer().notNull().default(0),
    send_after: instant().notNull().defaultNow(),
  },
  table => [
    index("mail_queue_by_time").on(table.send_after),
    index("mail_queue_by_meeting").on(table.meeting_id),
    index("mail_queue_by_link")
      .on(table.link_id)
      .where(sql`link_id is not null`),
  ]
)
