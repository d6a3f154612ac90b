import type { Refusals } from "../../http/refusals"

export const USER_REFUSALS: Refusals = {
  members_only: ["not_found", "That person is not a member."],
  former_member_has_no_name: ["unauthenticated", "Sign in to continue."],
  addresses_pkey: ["forbidden", "That address belongs to another account."],
  five_addresses: [
    "invalid",
    "An account holds at most five addresses.",
    "email",
  ],
}
