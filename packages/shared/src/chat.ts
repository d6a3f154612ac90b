import * as z from "zod"
import { receivedErrorSchema } from "./errors"
import { idField, paragraphField } from "./fields"
import { LENGTHS } from "./limits"
import { pageParamsSchema, pageSchema } from "./pages"
import { idParams, type Routes } from "./route"

const messageSchema = z.object({
  id: z.string(),
  /** Counts 1, 2, 3… within a thread, so that a client can order and spot a gap. */
  seq: z.number(),
  sender_id: z.string().nullable(),
  text: z.string(),
  sent_at: z.string(),
})
export type Message = z.infer<typeof messageSchema>

export const outgoingFrameSchema = z.object({
  type: z.literal("message", 'The only frame type is "message".'),
  id: idField.optional(),
  text: paragraphField(LENGTHS.chatMessage),
})
export type OutgoingFrame = z.infer<typeof outgoingFrameSchema>

export const incomingFrameSchema = z.discriminatedUnion("type", [
  messageSchema.extend({ type: z.literal("message") }),
  receivedErrorSchema.extend({
    type: z.literal("error"),
    /** The refused frame's, when it had one. */
    id: z.string().optional(),
  }),
])
export type IncomingFrame = z.infer<typeof incomingFrameSchema>

export const CHAT_ROUTES = {
  "GET /threads/:id/messages": {
    summary:
      "A thread's messages, newest first, by the thread's id or its meeting's",
    params: idParams,
    query: pageParamsSchema,
    response: pageSchema(messageSchema),
  },
} satisfies Routes
