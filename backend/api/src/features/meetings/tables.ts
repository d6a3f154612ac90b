import { MEETING_SOURCES, MEETING_STATUSES } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import {
  type AnyPgColumn,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"
import { meetingMode, queries } from "../queries/tables"
import { users } from "../users/tables"

export const meetingStatus = pgEnum("meeting_status", MEETING_STATUSES)
export const meetingSource = pgEnum("meeting_source", MEETING_SOURCES)

/** The few meetings that can sort above a member's history; each has a small index. */
export const OPEN_FOR_HELPER = sql`(status in ('requested', 'accepted') or helper_unread)`
export const OPEN_FOR_RECEIVER = sql`(status in ('requested', 'accepted') or receiver_unread or (status = 'done' and note_id is null))`

export const meetings = pgTable(
  "meetings",
  {
    id: uuid().primaryKey().defaultRandom(),
    receiver_id: uuid()
      .notNull()
      .references(() => users.id),
    helper_id: uuid()
      .notNull()
      .references(() => users.id),
    mode: meetingMode().notNull().default("online"),
    proposed_times: instant()
      .array()
      .notNull()
      .default(sql`'{}'`),
    scheduled_at: instant(),
    place_or_link: text(),
    status: meetingStatus().notNull().default("requested"),
    source: meetingSource().notNull().default("direct"),
    query_id: uuid().references(() => queries.id, { onDelete: "set null" }),
    intro_id: uuid().references((): AnyPgColumn => intros.id),
    thread_id: text()
      .notNull()
      .unique()
      .default(sql`gen_random_uuid()::text`),
    created_at: instant().notNull().defaultNow(),

    // Set by the API with a change and cleared by the trigger, which tells the other person.
    changed_by: uuid(),

    // Kept by triggers.
    /** Whose daily requests this counts against; nobody's for a past meeting. */
    requested_by: uuid(),
    note_id: uuid(),
    receiver_unread: boolean().notNull().default(false),
    helper_unread: boolean().notNull().default(false),
    /** A message written after a request went stale is still news. */
    written_while_stale: boolean().notNull().default(false),
    message_count: integer().notNull().default(0),
    calendar_sequence: integer().notNull().default(0),
  },
  table => [
    check("two_people", sql`receiver_id <> helper_id`),
    check("at_most_three_times", sql`cardinality(proposed_times) <= 3`),
    check(
      "accepted_has_time",
      sql`status <> 'accepted' or scheduled_at is not null`
    ),
    uniqueIndex("one_meeting_per_offer")
      .on(table.query_id, table.helper_id)
      .where(sql`query_id is not null`),
    uniqueIndex("one_meeting_per_intro")
      .on(table.intro_id)
      .where(sql`intro_id is not null`),
    index("meetings_by_helper").on(table.helper_id, table.created_at, table.id),
    index("meetings_by_receiver").on(
      table.receiver_id,
      table.created_at,
      table.id
    ),
    index("meetings_open_for_helper")
      .on(table.helper_id)
      .where(OPEN_FOR_HELPER),
    index("meetings_open_for_receiver")
      .on(table.receiver_id)
      .where(OPEN_FOR_RECEIVER),
    index("meetings_by_requester").on(table.requested_by, table.created_at),
  ]
)

export const intros = pgTable(
  "intros",
  {
    id: uuid().primaryKey().defaultRandom(),
    introducer_id: uuid()
      .notNull()
      .references(() => users.id),
    receiver_id: uuid()
      .notNull()
      .references(() => users.id),
    helper_id: uuid()
      .notNull()
      .references(() => users.id),
    message: text().notNull(),
    // No foreign key: one in each direction would leave no order to load the tables in.
    meeting_id: uuid(),
    created_at: instant().notNull().defaultNow(),
  },
  table => [
    index("intros_by_introducer").on(
      table.introducer_id,
      table.created_at,
      table.id
    ),
    index("intros_by_receiver").on(
      table.receiver_id,
      table.created_at,
      table.id
    ),
    index("intros_by_helper").on(table.helper_id, table.created_at, table.id),
  ]
)
