import { PHOTO_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { receiveUpload } from "../../http/upload"
import { readMe } from "../account/account"
import { removePhoto, savePhoto, servePhoto } from "./photos"

export const photoRouter: Router<typeof PHOTO_ROUTES> = {
  tag: "Members",
  handlers: {
    "PUT /me/photo": async ({ db }, { viewer, request }) => {
      await receiveUpload(request, viewer.id, upload =>
        savePhoto(db, viewer.id, upload)
      )
      return readMe(db, viewer.id)
    },
    "DELETE /me/photo": async ({ db }, { viewer }) => {
      await removePhoto(db, viewer.id)
      return readMe(db, viewer.id)
    },
    "GET /photos/:key": ({ db }, { params }) => servePhoto(db, params.key),
  },
}
