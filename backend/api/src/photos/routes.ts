import { meSchema } from "@skilled-people/shared"
import { type AnyElysia, Elysia } from "elysia"
import * as z from "zod"
import { signedIn } from "../auth/signed-in"
import type { Services } from "../services"
import { readMe } from "../users/account"
import { removePhoto, savePhoto, servePhoto } from "./photos"

const photoParams = z.object({
  key: z.string().regex(/^[\w-]+$/, "That is not a photo's key."),
})

export function photoRoutes({ db }: Services): AnyElysia {
  const ownPhoto = signedIn(db, "Members")
    .put(
      "/me/photo",
      async ({ viewer, request }) => {
        await savePhoto(db, viewer.id, await request.arrayBuffer())
        return readMe(db, viewer.id)
      },
      {
        parse: "none",
        response: meSchema,
        detail: { summary: "Set the photo: a JPEG, PNG or WebP as the body" },
      }
    )
    .delete(
      "/me/photo",
      async ({ viewer }) => {
        await removePhoto(db, viewer.id)
        return readMe(db, viewer.id)
      },
      { response: meSchema, detail: { summary: "Remove the photo" } }
    )

  // Image tags send no token; the key in the address is the secret.
  return new Elysia()
    .use(ownPhoto)
    .get("/photos/:key", ({ params }) => servePhoto(db, params.key), {
      params: photoParams,
      detail: { tags: ["Members"], summary: "A profile photo, as JPEG" },
    })
}
