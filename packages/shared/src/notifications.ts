import * as z from "zod"
import { lineField, tokenField } from "./fields"
import { emptySchema, type Routes } from "./route"

export const deviceSchema = z.object({
  token: lineField({ min: 1, max: 512 }),
  platform: z.enum(["ios", "android", "web"], "Use ios, android or web."),
})
export type Device = z.infer<typeof deviceSchema>

export const memberEventSchema = z.object({
  type: z.literal("event"),
  kind: z.enum([
    "request",
    "meeting",
    "message",
    "read",
    "note",
    "offer",
    "intro",
  ]),
  meeting_id: z.string().optional(),
  query_id: z.string().optional(),
})
export type MemberEvent = z.infer<typeof memberEventSchema>

/** The close code for a socket whose session has ended. */
export const SIGNED_OUT_CLOSE_CODE = 4401

export const NOTIFICATION_ROUTES = {
  "POST /devices": {
    summary: "Register this device's push token",
    body: deviceSchema,
    response: emptySchema,
  },
  // A mail client posts a form to the address that a browser opens as a screen (RFC 8058).
  "POST /app/unsubscribe": {
    summary: "Stop optional mail to the reader of this token",
    public: true,
    query: z.object({ token: tokenField }),
    ignoresBody: true,
    response: emptySchema,
  },
} satisfies Routes
