import * as z from "zod"
import { introSchema } from "./intros"
import { meetingDetailSchema } from "./meetings"
import { noteSchema } from "./notes"
import { offerSchema, querySchema } from "./queries"
import { idParams, type Routes } from "./route"

/** Holds the one thing that was made. */
const receiptSchema = z.object({
  meeting: meetingDetailSchema.optional(),
  /** Comes with a meeting: the message of its request. */
  message: z.string().optional(),
  note: noteSchema.optional(),
  query: querySchema.optional(),
  offer: offerSchema.optional(),
  intro: introSchema.optional(),
})
export type Receipt = z.infer<typeof receiptSchema>

export const RECEIPT_ROUTES = {
  "GET /receipts/:id": {
    summary: "What the member created under this id, if it arrived",
    params: idParams,
    response: receiptSchema,
  },
} satisfies Routes
