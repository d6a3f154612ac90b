import { ID_TAKEN, type Refusals } from "../../http/refusals"

export const MEETING_REFUSALS: Refusals = {
  meeting_states: [
    "wrong_state",
    "This meeting has moved on, so that is no longer possible.",
  ],
  accept_proposed_time: ["invalid", "Pick one of the proposed times.", "time"],
  done_after_time: [
    "wrong_state",
    "You can mark the meeting done once its time has passed.",
  ],
  three_people: [
    "invalid",
    "Introduce two people other than yourself.",
    "helper_id",
  ],
  introduce_connections: [
    "not_connected",
    "You can introduce only people you share a group with or have met.",
  ],
  one_live_intro: [
    "wrong_state",
    "These two have been introduced already, and can write to each other.",
  ],
  intros_pkey: ID_TAKEN,
}
