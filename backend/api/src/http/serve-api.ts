import { MAX_PHOTO_BYTES, ROUTES } from "@skilled-people/shared"
import type { IncomingMessage, ServerResponse } from "node:http"
import { NodeRequest, sendNodeResponse } from "srvx/node"
import { sendError } from "./send-error"

export type FetchHandler = (request: Request) => Response | Promise<Response>

const JSON_LIMIT = {
  bytes: 64 * 1024,
  message: "That is too much to send at once.",
}
const PHOTO_LIMIT = {
  bytes: MAX_PHOTO_BYTES,
  message: `Choose a photo of at most ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`,
}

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

  const limit = UPLOADS.includes(`${req.method} ${path}`)
    ? PHOTO_LIMIT
    : JSON_LIMIT
  let request: Request = new NodeRequest({ req, res })
  let size = Number(req.headers["content-length"] ?? 0)

  if (req.headers["transfer-encoding"]) {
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
    // The rest is read and dropped: closing now would hide the answer from the sender.
    req.resume()
    sendError(res, "too_large", limit.message)
    return
  }
  await sendNodeResponse(res, await api(request))
}

/** Reads a body of undeclared length, and stops as soon as it passes the limit. */
async function readPast(req: IncomingMessage, limit: number): Promise<Buffer> {
  const chunks: Buffer[] = []
  let size = 0
  for await (const chunk of req.iterator({ destroyOnReturn: false })) {
    chunks.push(chunk)
    size += chunk.length
    if (size > limit) break
  }
  return Buffer.concat(chunks)
}
