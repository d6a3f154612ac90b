import type { Person } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "../../db/columns"

/** `name` is empty before the profile is set up and after the account is deleted. */
export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text(),
    name: text().notNull().default(""),
    headline: text().notNull().default(""),
    city: text().notNull().default(""),
    lat: doublePrecision(),
    lng: doublePrecision(),
    photo_url: text(),
    points: integer().notNull().default(0),
    time_zone: text(),
    email_notifications: boolean().notNull().default(true),
    password_hash: text(),
    created_at: instant().notNull().defaultNow(),
    deleted_at: instant(),
    /** The API's Person, stored because a page of a list shows dozens. */
    person: json()
      .$type<Person>()
      .notNull()
      .generatedAlwaysAs(sql`as_person(id, name, photo_url, deleted_at)`),
  },
  table => [
    index("users_by_points")
      .on(table.points, table.id)
      .where(sql`name <> ''`),
    check(
      "email_until_deleted",
      sql`(email is null) = (deleted_at is not null)`
    ),
    check("former_member_has_no_name", sql`deleted_at is null or name = ''`),
  ]
)

/** Every confirmed address, the sign-in address included. */
export const addresses = pgTable(
  "addresses",
  {
    email: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    confirmed_at: instant().notNull().defaultNow(),
  },
  table => [index("addresses_by_user").on(table.user_id)]
)

export const skills = pgTable(
  "skills",
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    tag: text().notNull(),
    endorse_count: integer().notNull().default(0),
    position: integer().notNull().default(0),
  },
  table => [primaryKey({ columns: [table.user_id, table.tag] })]
)
