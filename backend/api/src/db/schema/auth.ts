import {
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "./columns"
import { users } from "./users"

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    token_hash: text().notNull().unique(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    last_used_at: instant().notNull().defaultNow(),
  },
  table => [index("sessions_by_user").on(table.user_id)]
)

export const linkPurpose = pgEnum("link_purpose", [
  "sign_in",
  "sign_up",
  "address",
])

/** A link gets its token only as its mail leaves, so no table ever holds one in clear. */
export const links = pgTable(
  "links",
  {
    id: uuid().primaryKey().defaultRandom(),
    purpose: linkPurpose().notNull(),
    email: text().notNull(),
    user_id: uuid().references(() => users.id),
    password_hash: text(),
    token_hash: text().unique(),
    created_at: instant().notNull().defaultNow(),
    expires_at: instant().notNull(),
  },
  table => [index("links_by_email").on(table.email, table.created_at)]
)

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

/** Recent attempts. `subject` and `source` are hashes of who was tried and from where. */
export const rateCounters = pgTable(
  "rate_counters",
  {
    subject: text().notNull(),
    scope: text().notNull(),
    source: text().notNull(),
    hits: instant().array().notNull(),
  },
  table => [primaryKey({ columns: [table.subject, table.scope, table.source] })]
)
