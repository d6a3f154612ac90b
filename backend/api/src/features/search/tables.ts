import { customType, index, integer, pgTable, uuid } from "drizzle-orm/pg-core"
import { users } from "../users/tables"

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" })

/** Apart from `users`, so that earning points does not rewrite the word index. */
export const searchEntries = pgTable(
  "search_entries",
  {
    user_id: uuid()
      .primaryKey()
      .references(() => users.id),
    words: tsvector().notNull(),
    /** A copy, kept by a trigger, so that matches are ranked without a look-up each. */
    points: integer().notNull().default(0),
  },
  table => [
    index("search_entries_by_word")
      .using("gin", table.words)
      .with({ fastupdate: false }),
  ]
)
