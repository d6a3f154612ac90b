import type { Person } from "@skilled-people/shared"
import { eq, sql, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { select } from "../../db/builder"
import type { Id } from "../../db/expressions"
import { users } from "./tables"

const who = alias(users, "who")

/** The Person behind a user id. A null id is an invitee who has not claimed yet. */
export function person(userId: Id): SQL<Person> {
  return sql`coalesce(
    ${select({ person: who.person }).from(who).where(eq(who.id, userId))},
    '{"kind": "invited", "id": null, "name": null, "photo_url": null}')`
}
