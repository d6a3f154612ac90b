import { sql, type SQL } from "drizzle-orm"

/** The Person behind a user id. A null id is an invitee who has not claimed yet. */
export function person(userId: SQL): SQL {
  return sql`coalesce(
    (select who.person from users who where who.id = ${userId}),
    '{"kind": "invited", "id": null, "name": null, "photo_url": null}')`
}
