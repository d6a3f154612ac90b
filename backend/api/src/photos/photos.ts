import { sql } from "drizzle-orm"
import { newToken } from "../auth/tokens"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { ApiError, found } from "../http/api-error"

const MAX_PIXELS = 50_000_000
const SIDE = 256

const upsertPhoto = statement<{ id: string; key: string; image: Buffer }>(
  p => sql`
    with owner as (
      update users set photo_url = '/photos/' || ${p.key}
      where id = ${p.id} and deleted_at is null returning id
    )
    insert into photos (user_id, key, image) select id, ${p.key}, ${p.image}::bytea from owner
    on conflict (user_id) do update set key = excluded.key, image = excluded.image`
)

const deletePhoto = statement<{ id: string }>(
  p => sql`
    with owner as (update users set photo_url = null where id = ${p.id} returning id)
    delete from photos where user_id = (select id from owner)`
)

const selectPhoto = statement<
  { key: string },
  { image: Uint8Array<ArrayBuffer> }
>(p => sql`select image from photos where key = ${p.key}`)

export async function savePhoto(
  db: Connection,
  id: string,
  upload: ArrayBuffer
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

/** A small upright JPEG. Re-encoding drops the metadata, the place it was taken included. */
async function shrink(upload: ArrayBuffer): Promise<Buffer> {
  // Loaded on first use: most processes never see an upload.
  const { default: sharp } = await import("sharp")
  sharp.cache(false)
  // Other formats, SVG above all, never reach a decoder.
  sharp.block({ operation: ["VipsForeignLoad"] })
  sharp.unblock({
    operation: [
      "VipsForeignLoadJpegBuffer",
      "VipsForeignLoadPngBuffer",
      "VipsForeignLoadWebpBuffer",
    ],
  })

  try {
    const picture = sharp(upload, { limitInputPixels: false })
    const { width, height } = await picture.metadata()
    if (width * height > MAX_PIXELS) {
      throw new ApiError(
        "too_large",
        "Choose a photo of at most 50 megapixels.",
        { field: "photo" }
      )
    }
    return await picture
      .rotate()
      .resize(SIDE, SIDE)
      .flatten({ background: "white" })
      .jpeg()
      .toBuffer()
  } catch (error) {
    if (error instanceof ApiError) throw error
    throw new ApiError(
      "invalid",
      "That file is not a picture we can read. Choose a JPEG, PNG or WebP.",
      { field: "photo" }
    )
  }
}
