import * as z from "zod"
import { openEnum } from "./open-enum"

export const ERROR_STATUS = {
  malformed: 400,
  unauthenticated: 401,
  bad_credentials: 401,
  bad_link: 401,
  unconfirmed: 403,
  profile_incomplete: 403,
  no_shared_group: 403,
  cannot_join: 403,
  wrong_state: 403,
  already_thanked: 403,
  self_thank: 403,
  not_connected: 403,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  field: z.string().optional(),
})
export type ErrorBody = z.infer<typeof errorSchema>

/** An error as an app receives it, perhaps with a code that is newer than the app. */
export const receivedErrorSchema = errorSchema.extend({
  code: openEnum(errorSchema.shape.code.options),
})

/** The error that a write would get, told before it is tried. */
export const refusalSchema = receivedErrorSchema.omit({ field: true })
