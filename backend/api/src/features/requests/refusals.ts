import { ID_TAKEN, type Refusals } from "../../http/refusals"

export const REQUEST_REFUSALS: Refusals = {
  shared_group: ["no_shared_group", "You share no group with this person."],
  two_people: [
    "invalid",
    "You cannot request a meeting with yourself.",
    "helper_id",
  ],
  true_source: [
    "forbidden",
    "That offer is not from this person on your query.",
  ],
  one_meeting_per_offer: [
    "wrong_state",
    "You already scheduled a meeting for this offer.",
  ],
  ten_requests_a_day: ["rate_limited", "You have sent ten requests in a day."],
  meetings_pkey: ID_TAKEN,
}
