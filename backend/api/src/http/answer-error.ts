import { ERROR_STATUS } from "@skilled-people/shared"
import { NotFoundError, ParseError, ValidationError } from "elysia"
import type { Logger } from "pino"
import { isUnavailable } from "../db/failure"
import { ApiError, invalid, notFound } from "./api-error"
import { refusalOf, type Refusals } from "./refusals"

export type ExplainError = (error: unknown) => ApiError

/** A fault is logged and answered bare: its own message may quote a member's data. */
export function explainError(
  error: unknown,
  refusals: Refusals,
  logger: Logger
): ApiError {
  const refusal = refusalOf(error, refusals)
  if (refusal) return refusal
  if (error instanceof NotFoundError) return notFound("route")
  if (error instanceof ParseError) {
    return new ApiError("malformed", "The request is not valid JSON.")
  }
  if (error instanceof ValidationError && error.type !== "response") {
    return invalid(error.valueError ? [error.valueError as never] : [])
  }
  if (isUnavailable(error)) {
    logger.warn({ err: error }, "the database is unavailable")
    return new ApiError(
      "unavailable",
      "The server is busy. Try again in a moment."
    )
  }
  logger.error({ err: error }, "request failed")
  return new ApiError(
    "internal",
    "Something went wrong on our side. Try again."
  )
}

export function answerError({ body, retryAfter }: ApiError): Response {
  return Response.json(body, {
    status: ERROR_STATUS[body.code],
    headers: retryAfter ? { "retry-after": String(retryAfter) } : {},
  })
}
