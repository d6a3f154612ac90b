import { errorSchema, type ErrorCode } from "@skilled-people/shared"
import { t } from "@/lib/i18n"

/** Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | "unreachable",
    message: string,
    readonly field?: string
  ) {
    super(message)
  }
}

/** Any answer but the API's own error came from a proxy or a captive portal. */
export function errorFromBody(body: unknown): ApiError {
  const { data } = errorSchema.safeParse(body)
  return data
    ? new ApiError(data.code, data.message, data.field)
    : new ApiError("unreachable", t("state.unreachable"))
}

export function hasCode(error: unknown, ...codes: ApiError["code"][]): boolean {
  return error instanceof ApiError && codes.includes(error.code)
}

/** The server said no, and would say so again. */
export function isRefusal(error: unknown): boolean {
  return hasCode(error, "forbidden", "not_found", "unauthenticated")
}
