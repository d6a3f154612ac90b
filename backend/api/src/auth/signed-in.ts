import {
  Elysia,
  type ElysiaConfig,
  type SingletonBase,
  ValidationError,
} from "elysia"
import type { Connection } from "../db/database"
import { ApiError } from "../http/api-error"
import {
  authenticate,
  bearerToken,
  refuseSignedOut,
  type Viewer,
} from "./sessions"

type WithViewer = Omit<SingletonBase, "derive"> & { derive: { viewer: Viewer } }
type WithToken = Omit<SingletonBase, "derive"> & { derive: { token: string } }
export type Failure = { error: unknown; token?: string }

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

/** A `withToken` route refuses bad input before it looks at the token, but a dead token comes first. */
export async function checkTokenFirst(
  db: Connection,
  { error, token }: Failure
): Promise<unknown> {
  const isBadInput =
    error instanceof ValidationError ||
    (error instanceof ApiError && error.body.code === "invalid")
  if (!token || !isBadInput) return error
  return authenticate(db, token).then(
    () => error,
    (refusal: unknown) => refusal
  )
}
