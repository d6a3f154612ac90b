import { pgTable, primaryKey, text } from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"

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
