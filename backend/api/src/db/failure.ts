const UNAVAILABLE_CODES = new Set([
  // The operating system
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
  // postgres.js
  "CONNECTION_CLOSED",
  "CONNECTION_DESTROYED",
  "CONNECTION_ENDED",
  "CONNECT_TIMEOUT",
  // PostgreSQL: too many connections, shutting down, crashed, starting up
  "53300",
  "57P01",
  "57P02",
  "57P03",
])

/** The constraint that was violated, or named by `RAISE … USING CONSTRAINT`. */
export function constraintOf(
  error: unknown
): { name: string; detail?: string } | undefined {
  const name =
    textField(error, "constraint_name") ?? textField(error, "constraint")
  return name ? { name, detail: textField(error, "detail") } : undefined
}

/** Whether the database could not be reached, so that trying later may work. */
export function isUnavailable(error: unknown): boolean {
  return UNAVAILABLE_CODES.has(textField(error, "code") ?? "")
}

export function textField(error: unknown, name: string): string | undefined {
  const value: unknown =
    error instanceof Error ? Reflect.get(error, name) : undefined
  return typeof value === "string" ? value : undefined
}
