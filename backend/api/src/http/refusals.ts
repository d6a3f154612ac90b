import type { ErrorCode } from "@skilled-people/shared"
import { constraintOf } from "../db/failure"
import { ApiError, rateLimited } from "./api-error"

type Refusal = [code: ErrorCode, message: string, field?: string]

/** What each rule in the database, by its constraint name, means to a member. */
export type Refusals = Record<string, Refusal>

export const ID_TAKEN: Refusal = [
  "invalid",
  "That id is taken. Choose another.",
  "id",
]

/** Whether a rule said no, as against a fault or an outage. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError || constraintOf(error) !== undefined
}

/** The refusal that an error stands for; undefined for a fault. */
export function refusalOf(
  error: unknown,
  refusals: Refusals
): ApiError | undefined {
  if (error instanceof ApiError) return error
  const constraint = constraintOf(error)
  const refusal = constraint && refusals[constraint.name]
  if (!refusal) return undefined

  const [code, message, field] = refusal
  return code === "rate_limited"
    ? rateLimited(message, Number(constraint.detail))
    : new ApiError(code, message, { field })
}
