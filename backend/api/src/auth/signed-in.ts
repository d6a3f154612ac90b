import { Elysia, type SingletonBase } from "elysia"
import type { Connection } from "../db/database"
import { authenticate, bearerToken, type Viewer } from "./sessions"

type WithViewer = Omit<SingletonBase, "derive"> & { derive: { viewer: Viewer } }

/** A router whose routes know the viewer. The token is checked before the input. */
export function signedIn(db: Connection, tag: string): Elysia<"", WithViewer> {
  const router = new Elysia<"", WithViewer>({
    detail: { tags: [tag], security: [{ bearer: [] }] },
  })
  router.derive(async ({ request }) => ({
    viewer: await authenticate(
      db,
      bearerToken(request.headers.get("authorization"))
    ),
  }))
  return router
}
