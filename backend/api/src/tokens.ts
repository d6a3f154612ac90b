import { hash, randomBytes } from "node:crypto"

/** Unpadded base64url, which may travel as a WebSocket subprotocol. */
export function newToken(): string {
  return randomBytes(32).toString("base64url")
}

/** The same hash as the database's `hash_text`. */
export function hashText(text: string): string {
  return hash("sha256", text)
}
