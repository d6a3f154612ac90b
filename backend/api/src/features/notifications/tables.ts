import { sql } from "drizzle-orm"
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { links, sessions } from "../auth/tables"
import { instant } from "../../db/columns"
import { meetings } from "../meetings/tables"
import { notes } from "../notes/tables"
import { offers } from "../queries/tables"
import { users } from "../users/tables"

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
    /** How many of the attempts got a permanent refusal. */
    refusals: integer().notNull().default(0),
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

/** In clear, since every mail repeats it. All that it can do is turn mail off. */
export const unsubscribeTokens = pgTable("unsubscribe_tokens", {
  token: text().primaryKey(),
  user_id: uuid()
    .unique()
    .references(() => users.id),
  /** For a reader without an account. */
  mailbox_hash: text().unique(),
  refuses_invitations: boolean().notNull().default(false),
})

export const deviceTokens = pgTable(
  "device_tokens",
  {
    token: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    platform: text().notNull(),
    session_id: uuid().references(() => sessions.id, { onDelete: "cascade" }),
  },
  table => [index("device_tokens_by_session").on(table.session_id)]
)
