import { MAX_PHOTO_BYTES } from "@skilled-people/shared"
import type { IncomingMessage } from "node:http"

export const JSON_LIMIT = {
  bytes: 64 * 1024,
  message: "That is too much to send at once.",
}
export const PHOTO_LIMIT = {
  bytes: MAX_PHOTO_BYTES,
  message: `Choose a photo of at most ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`,
}

/** Reads a body, and stops as soon as it passes the limit. */
export async function readPast(
  req: IncomingMessage,
  limit: number
): Promise<Buffer> {
  const chunks: Buffer[] = []
  let size = 0
  for await (const chunk of req.iterator({ destroyOnReturn: false })) {
    chunks.push(chunk)
    size += chunk.length
    if (size > limit) break
  }
  // The rest is read and dropped: closing now would hide the answer from the sender.
  req.resume()
  return Buffer.concat(chunks)
}
