import { index, pgTable, text } from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"

/**
 * One use of the limit `scope`, which counts until it expires, whatever is deleted meanwhile.
 * `subject` is the hash of whom it counts for, and `source` that of an IP address or other party.
 */
export const limitUses = pgTable(
  "limit_uses",
  {
    subject: text().notNull(),
    scope: text().notNull(),
    source: text().notNull(),
    expires_at: instant().notNull(),
  },
  table => [
    index("limit_uses_by_subject").on(
      table.subject,
      table.scope,
      table.source,
      table.expires_at
    ),
  ]
)
