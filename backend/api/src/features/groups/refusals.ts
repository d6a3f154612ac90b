import type { Refusals } from "../../http/refusals"

export const GROUP_REFUSALS: Refusals = {
  not_removed: [
    "cannot_join",
    "You were removed from this group. Ask the operator to let you back in.",
  ],
}
