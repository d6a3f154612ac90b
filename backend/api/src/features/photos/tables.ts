import { pgTable, text, uuid } from "drizzle-orm/pg-core"
import { bytes } from "../../db/columns"
import { users } from "../users/tables"

export const photos = pgTable("photos", {
  user_id: uuid()
    .primaryKey()
    .references(() => users.id),
  key: text().notNull().unique(),
  image: bytes().notNull(),
})
