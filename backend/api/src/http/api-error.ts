import type { ErrorBody, ErrorCode } from "@skilled-people/shared"
import type * as z from "zod"

/** A refusal whose message is fit to show. */
export class ApiError extends Error {
  readonly body: ErrorBody
  readonly retryAfter?: number

  constructor(
    code: ErrorCode,
    message: string,
    { field, retryAfter }: { field?: string; retryAfter?: number } = {}
  ) {
    super(message)
    this.body = { code, message, field }
    this.retryAfter = retryAfter
  }
}

export function signedOut(): ApiError {
  return new ApiError("unauthenticated", "Sign in to continue.")
}

export function notFound(what: string): ApiError {
  return new ApiError("not_found", `That ${what} does not exist.`)
}

/** The first row, or the 404 that names what was looked for. */
export function found<Row>(rows: Row[], what: string): Row {
  const [row] = rows
  if (row === undefined) throw notFound(what)
  return row
}

export function rateLimited(reason: string, retryAfter: number): ApiError {
  const message = `${reason} Try again ${describeWait(retryAfter)}.`
  return new ApiError("rate_limited", message, { retryAfter })
}

const relativeTime = new Intl.RelativeTimeFormat("en")

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60)
  const hours = Math.ceil(minutes / 60)
  if (minutes <= 90) return relativeTime.format(minutes, "minute")
  if (hours <= 48) return relativeTime.format(hours, "hour")
  return relativeTime.format(Math.ceil(hours / 24), "day")
}

/** Parses a value, or refuses it as `invalid`. `field` names a value checked alone. */
export function checked<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  field?: string
): Value {
  const { data, error } = schema.safeParse(value)
  if (error) throw invalid(error.issues, field)
  return data
}

export function invalid(
  [issue]: { message: string; path?: PropertyKey[] }[],
  field = issue?.path?.[0]?.toString()
): ApiError {
  return field && issue
    ? new ApiError("invalid", issue.message, { field })
    : new ApiError("malformed", "Send a JSON object.")
}
