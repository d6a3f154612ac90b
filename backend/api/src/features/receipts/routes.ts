import { RECEIPT_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { readReceipt } from "./receipts"

export const receiptRouter: Router<typeof RECEIPT_ROUTES> = {
  tag: "Receipts",
  handlers: {
    "GET /receipts/:id": ({ db }, { viewer, params }) =>
      readReceipt(db, viewer.id, params.id),
  },
}
