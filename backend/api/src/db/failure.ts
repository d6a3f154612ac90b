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
  "QUERY_TIMEOUT",
  "QUEUE_TIMEOUT",
  // PostgreSQL: read-only, a lock or a statement timed out
  "25006",
  "55P03",
  "57014",
])

// PostgreSQL and PgBouncer: no connection, no disk or memory, shutting down, failed I/O.
const UNAVAILABLE_CLASSES = /^(08|53|57P|58)/

export class UnavailableError extends Error {
  readonly code = "UNAVAILABLE"
}

/** The constraint that was violated, or named by `RAISE … USING CONSTRAINT`. */
export function constraintOf(
  error: unknown
): { name: string; detail?: string } | undefined {
  const name =
    textField(error, "constraint_name") ?? textField(error, "constraint")
  return name ? { name, detail: textField(error, "detail") } : undefined
}

/** Whether the database could not do its work, so that trying later may succeed. */
export function isUnavailable(error: unknown): boolean {
  const code = textField(error, "code") ?? ""
  return (
    error instanceof UnavailableError ||
    UNAVAILABLE_CODES.has(code) ||
    UNAVAILABLE_CLASSES.test(code)
  )
}

export function textField(error: unknown, name: string): string | undefined {
  const value: unknown =
    error instanceof Error ? Reflect.get(error, name) : undefined
  return typeof value === "string" ? value : undefined
}
