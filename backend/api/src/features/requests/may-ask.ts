import type { Profile } from "@skilled-people/shared"
import { sql, type SQL } from "drizzle-orm"
import type { Id } from "../../db/expressions"
import { REQUEST_REFUSALS } from "./refusals"

/** The rule that a direct request would break, as the trigger on `meetings` decides it. */
export function ruleAgainstRequest(
  askerId: Id,
  helperId: Id
): SQL<string | null> {
  return sql`request_refusal(${askerId}, ${helperId}, 'direct')`
}

export function explainRule(
  rule: string | null
): Pick<Profile, "can_request" | "request_refusal"> {
  if (!rule) return { can_request: true, request_refusal: null }
  const [code, message] = REQUEST_REFUSALS[rule] ?? [
    "forbidden",
    "You cannot ask this person for a meeting.",
  ]
  return { can_request: false, request_refusal: { code, message } }
}
