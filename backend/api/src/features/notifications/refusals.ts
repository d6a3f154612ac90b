import type { Refusals } from "../../http/refusals"

export const NOTIFICATION_REFUSALS: Refusals = {
  known_reader: [
    "bad_link",
    "This link is incomplete, or its account was deleted.",
  ],
}
