import { ROUTES } from "@skilled-people/shared"
import type { IncomingMessage, ServerResponse } from "node:http"
import { NodeRequest, sendNodeResponse } from "srvx/node"
import { JSON_LIMIT, PHOTO_LIMIT, readPast } from "./body"
import { sendError } from "./send-error"

export type FetchHandler = (request: Request) => Response | Promise<Response>

const UPLOADS = Object.entries(ROUTES).flatMap(([name, route]) =>
  "upload" in route ? [name] : []
)

export async function serveApi(
  api: FetchHandler,
  path: string,
  req: IncomingMessage,
  res: ServerResponse
): Promise<void> {
  // A route's own header, such as a photo's, replaces this one.
  res.setHeader("cache-control", "no-store")

  const isUpload = UPLOADS.includes(`${req.method} ${path.replace(/\/$/, "")}`)
  const limit = isUpload ? PHOTO_LIMIT : JSON_LIMIT
  let request: Request = new NodeRequest({ req, res })
  let size = Number(req.headers["content-length"] ?? 0)

  // An upload is read by its route, once the member is known.
  if (req.headers["transfer-encoding"] && !isUpload) {
    const body = await readPast(req, limit.bytes)
    const { url, method, headers } = request
    const mayHaveBody = method !== "GET" && method !== "HEAD"
    size = body.length
    request = new Request(url, {
      method,
      headers,
      body: mayHaveBody ? body : null,
    })
  }

  if (size > limit.bytes) {
    req.resume()
    sendError(res, "too_large", limit.message)
    return
  }
  await sendNodeResponse(res, await api(request))
}
