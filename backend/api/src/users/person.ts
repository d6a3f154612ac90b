import { sql, type SQL } from "drizzle-orm"

/** The Person behind a user id. A null id is an invitee who has not claimed yet. */
export function person(userId: SQL): SQL {
  return sql`coalesce(
    (select case when who.deleted_at is null
      then json_build_object('kind', 'member', 'id', who.id, 'name', who.name, 'photo_url', who.photo_url)
      else '{"kind": "former", "id": null, "name": null, "photo_url": null}' end
    from users who where who.id = ${userId}),
    '{"kind": "invited", "id": null, "name": null, "photo_url": null}')`
}
