import { getRandomValues } from "expo-crypto"

/** A random UUID. Browsers withhold `randomUUID` from pages on plain HTTP. */
export function newId(): string {
  const digits = Array.from(getRandomValues(new Uint8Array(30)), byte =>
    (byte % 16).toString(16)
  )
  return digits
    .join("")
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, "$1-$2-4$3-8$4-$5")
}
