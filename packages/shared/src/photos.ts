import * as z from "zod"
import { meSchema } from "./account"
import type { Routes } from "./route"

const photoParams = z.object({
  key: z.string().regex(/^[\w-]+$/, "That is not a photo's key."),
})

export const PHOTO_ROUTES = {
  "PUT /me/photo": {
    summary: "Set the photo: a JPEG, PNG or WebP as the body",
    upload: true,
    response: meSchema,
  },
  "DELETE /me/photo": {
    summary: "Remove the photo",
    response: meSchema,
  },
  "GET /photos/:key": {
    summary: "A profile photo, as JPEG",
    // Image tags send no token, so the key is the secret.
    public: true,
    params: photoParams,
  },
} satisfies Routes
