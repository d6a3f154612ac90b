import { Elysia, type ElysiaConfig, type SingletonBase } from "elysia"
import type { Connection } from "../db/database"
import {
  authenticate,
  bearerToken,
  refuseSignedOut,
  type Viewer,
} from "./sessions"

type WithViewer = Omit<SingletonBase, "derive"> & { derive: { viewer: Viewer } }
type WithToken = Omit<SingletonBase, "derive"> & { derive: { token: string } }

function documented(tag: string): ElysiaConfig<""> {
  return { detail: { tags: [tag], security: [{ bearer: [] }] } }
}

function tokenOf(request: Request): string {
  return bearerToken(request.headers.get("authorization")) ?? refuseSignedOut()
}

/** A router whose routes know the viewer. The token is checked before the input. */
export function signedIn(db: Connection, tag: string): Elysia<"", WithViewer> {
  const router = new Elysia<"", WithViewer>(documented(tag))
  router.derive(async ({ request }) => ({
    viewer: await authenticate(db, tokenOf(request)),
  }))
  return router
}

/** A router whose routes get the token unchecked, to pass to a `viewerStatement`. */
export function withToken(tag: string): Elysia<"", WithToken> {
  const router = new Elysia<"", WithToken>(documented(tag))
  router.derive(({ request }) => ({ token: tokenOf(request) }))
  return router
}
