import * as z from "zod"
import { addressInputSchema, tokenInputSchema } from "./auth"
import {
  profileChangeSchema,
  profileInputSchema,
  profileSchema,
  userParams,
} from "./profiles"
import { emptySchema, type Routes } from "./route"

export const meSchema = profileSchema.extend({
  email: z.string(),
  addresses: z.array(z.string()),
  profile_complete: z.boolean(),
  email_notifications: z.boolean(),
  /** Meetings with news that the member has not opened. */
  badge: z.number(),
  /** The same count for each list, so that the app can point at the right one. */
  unread: z.object({ incoming: z.number(), outgoing: z.number() }),
})
export type Me = z.infer<typeof meSchema>

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name })
    return true
  } catch {
    return false
  }
}

const ZONE_HINT = "Name a time zone, like Europe/Berlin."

const preferencesSchema = z.object({
  time_zone: z.string(ZONE_HINT).refine(isTimeZone, ZONE_HINT).optional(),
  email_notifications: z.boolean("Use true or false.").optional(),
})
export type Preferences = z.infer<typeof preferencesSchema>

export const ACCOUNT_ROUTES = {
  "GET /me": {
    summary: "The signed-in member",
    response: meSchema,
  },
  "PATCH /me": {
    summary: "Set the time zone, or turn mail on or off",
    body: preferencesSchema,
    response: meSchema,
  },
  "DELETE /me": {
    summary: "Delete the account",
    response: emptySchema,
  },
  "POST /me/addresses": {
    summary: "Mail a link that confirms a further address",
    body: addressInputSchema,
    response: emptySchema,
  },
  "POST /me/addresses/confirm": {
    summary: "Confirm a further address",
    body: tokenInputSchema,
    response: meSchema,
  },
  "PUT /users/:id": {
    summary: "Save one's own profile",
    params: userParams,
    body: profileInputSchema,
    response: meSchema,
  },
  "PATCH /users/:id": {
    summary: "Change part of one's own profile, and keep the rest",
    params: userParams,
    body: profileChangeSchema,
    response: meSchema,
  },
} satisfies Routes
