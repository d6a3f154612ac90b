import * as z from "zod"
import { lineField } from "./fields"
import { emptySchema, type Routes } from "./route"

export const deviceSchema = z.object({
  token: lineField({ min: 1, max: 512 }),
  platform: z.enum(["ios", "android", "web"], "Use ios, android or web."),
})
export type Device = z.infer<typeof deviceSchema>

export type MemberEvent = {
  type: "event"
  kind: "request" | "meeting" | "message" | "read" | "note" | "offer" | "intro"
  meeting_id?: string
  query_id?: string
}

/** The close code for a socket whose session has ended. */
export const SIGNED_OUT_CLOSE_CODE = 4401

export const NOTIFICATION_ROUTES = {
  "POST /devices": {
    summary: "Register this device's push token",
    body: deviceSchema,
    response: emptySchema,
  },
} satisfies Routes
