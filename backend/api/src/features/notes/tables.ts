import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"
import { meetings } from "../meetings/tables"
import { users } from "../users/tables"

export const notes = pgTable(
  "notes",
  {
    id: uuid().primaryKey().defaultRandom(),
    meeting_id: uuid().references(() => meetings.id),
    sender_id: uuid()
      .notNull()
      .references(() => users.id),
    receiver_id: uuid().references(() => users.id),
    invitee_email: text(),
    invitee_name: text(),
    text: text().notNull(),
    met_on: date(),
    hidden_by_sender: boolean().notNull().default(false),
    /** Set by a trigger: a past-meeting or contact note, which nobody agreed to. */
    self_reported: boolean().notNull().default(false),
    created_at: instant().notNull().defaultNow(),
  },
  table => [
    unique("one_note_per_meeting").on(table.meeting_id),
    check("no_self_thank", sql`sender_id <> receiver_id`),
    check(
      "note_thanks_someone",
      sql`receiver_id is not null or invitee_email is not null`
    ),
    index("notes_in_feed").on(table.created_at, table.id),
    index("notes_by_sender").on(table.sender_id, table.created_at, table.id),
    index("notes_by_receiver").on(
      table.receiver_id,
      table.created_at,
      table.id
    ),
  ]
)

export const endorsements = pgTable(
  "endorsements",
  {
    note_id: uuid()
      .notNull()
      .references(() => notes.id),
    tag: text().notNull(),
  },
  table => [primaryKey({ columns: [table.note_id, table.tag] })]
)

export const invitations = pgTable(
  "invitations",
  {
    note_id: uuid()
      .primaryKey()
      .references(() => notes.id, { onDelete: "cascade" }),
    email: text().notNull(),
    /** The hash of the mailed token; null until the mail leaves. */
    token: text().unique(),
    earlier_tokens: text().array().notNull().default([]),
    claimed_by: uuid().references(() => users.id),
  },
  table => [
    index("invitations_by_email").on(table.email),
    index("invitations_by_earlier_token").using("gin", table.earlier_tokens),
  ]
)
