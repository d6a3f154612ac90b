import { Semaphore } from "async-mutex"
import type { IncomingMessage } from "node:http"
import type { ServerRequest } from "srvx"
import { ApiError } from "./api-error"
import { PHOTO_LIMIT, readPast } from "./body"
import { createTurns } from "./turns"

// Three of the largest, with room beside them for those that the app has shrunk.
const memory = new Semaphore(3.5 * PHOTO_LIMIT.bytes)
const takeTurn = createTurns(1)

/** Reads an upload once there is memory for it, smallest first. Until then TCP holds it back. */
export function receiveUpload<Result>(
  request: ServerRequest,
  memberId: string,
  store: (upload: Buffer) => Promise<Result>
): Promise<Result> {
  const req = request.runtime?.node?.req as IncomingMessage
  const size = Number(req.headers["content-length"]) || PHOTO_LIMIT.bytes

  async function receive(): Promise<Result> {
    const upload = await readPast(req, PHOTO_LIMIT.bytes).catch(() => {
      throw new ApiError("malformed", "The upload was cut short.")
    })
    if (upload.length > PHOTO_LIMIT.bytes) {
      throw new ApiError("too_large", PHOTO_LIMIT.message)
    }
    return store(upload)
  }
  return takeTurn(memberId, () => memory.runExclusive(receive, size, -size))
}
