import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"
import { users } from "../users/tables"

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
    earlier_tokens: text().array().notNull().default([]),
    created_at: instant().notNull().defaultNow(),
    expires_at: instant().notNull(),
  },
  table => [
    index("links_by_email").on(table.email, table.created_at),
    index("links_by_earlier_token").using("gin", table.earlier_tokens),
  ]
)
