import { receivedErrorSchema, type ErrorCode } from "@skilled-people/shared"
import { t } from "@/lib/i18n"
import { lenient } from "./lenient"

type KnownCode = ErrorCode | "unreachable" | "unreadable"

/** Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: KnownCode | (string & {}),
    message: string,
    readonly field?: string
  ) {
    super(message)
  }
}

/** Any answer but the API's own error came from a proxy or a captive portal. */
export function errorFromBody(body: unknown): ApiError {
  const { data } = lenient(receivedErrorSchema).safeParse(body)
  return data
    ? new ApiError(data.code, data.message, data.field)
    : new ApiError("unreachable", t("state.unreachable"))
}

export function hasCode(error: unknown, ...codes: KnownCode[]): boolean {
  return error instanceof ApiError && codes.some(code => code === error.code)
}

/** The write may have taken effect all the same. */
export function isUnanswered(error: unknown): boolean {
  return hasCode(error, "unreachable", "unreadable", "internal", "unavailable")
}

/** The server said no, and would say so again. */
export function isRefusal(error: unknown): boolean {
  return hasCode(error, "forbidden", "not_found", "unauthenticated")
}
