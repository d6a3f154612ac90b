import { ID_TAKEN, type Refusals } from "../../http/refusals"

export const QUERY_REFUSALS: Refusals = {
  five_queries_a_day: [
    "rate_limited",
    "You have posted five queries in a day.",
  ],
  query_is_open: ["wrong_state", "This query is closed."],
  offer_to_others: ["forbidden", "You cannot offer help on your own query."],
  one_offer_per_query: [
    "wrong_state",
    "You already offered help on this query.",
  ],
  twenty_offers_a_day: [
    "rate_limited",
    "You have offered help twenty times in a day.",
  ],
  queries_pkey: ID_TAKEN,
  offers_pkey: ID_TAKEN,
}
