import { eq, sql } from "drizzle-orm"
import { cte, select, update, withCtes } from "../../db/builder"
import type { Connection } from "../../db/database"
import { excluded } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { found } from "../../http/api-error"
import { newToken } from "../../tokens"
import { isAccount } from "../users/lookup"
import { users } from "../users/tables"
import { shrink } from "./shrink"
import { photos } from "./tables"

const upsertPhoto = prepare((p: { id: string; key: string; image: Buffer }) => {
  const owner = cte("owner").as(
    update(users)
      .set({ photo_url: sql`'/photos/' || ${p.key}` })
      .where(isAccount(p.id))
      .returning({ id: users.id })
  )
  return withCtes(owner)
    .insert(photos)
    .select(
      select({
        user_id: owner.id,
        key: sql`${p.key}`,
        image: sql`${p.image}::bytea`,
      }).from(owner)
    )
    .onConflictDoUpdate({
      target: photos.user_id,
      set: { key: excluded(photos.key), image: excluded(photos.image) },
    })
})

const deletePhoto = prepare((p: { id: string }) => {
  const owner = cte("owner").as(
    update(users)
      .set({ photo_url: null })
      .where(eq(users.id, p.id))
      .returning({ id: users.id })
  )
  return withCtes(owner)
    .delete(photos)
    .where(eq(photos.user_id, select({ id: owner.id }).from(owner)))
})

const selectPhoto = prepare((p: { key: string }) =>
  select({ image: photos.image }).from(photos).where(eq(photos.key, p.key))
)

export async function savePhoto(
  db: Connection,
  id: string,
  upload: Buffer
): Promise<void> {
  await upsertPhoto(db, { id, key: newToken(), image: await shrink(upload) })
}

export async function removePhoto(db: Connection, id: string): Promise<void> {
  await deletePhoto(db, { id })
}

export async function servePhoto(
  db: Connection,
  key: string
): Promise<Response> {
  const { image } = found(await selectPhoto(db, { key }), "photo")
  return new Response(image, {
    headers: {
      "content-type": "image/jpeg",
      // A new photo gets a new key.
      "cache-control": "private, max-age=31536000, immutable",
    },
  })
}
