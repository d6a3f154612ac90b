import { ID_TAKEN, type Refusals } from "../../http/refusals"

export const NOTE_REFUSALS: Refusals = {
  note_needs_meeting: ["not_found", "That meeting does not exist."],
  receiver_thanks_helper: [
    "forbidden",
    "Only the person who was helped can send this note.",
  ],
  thank_when_done: [
    "wrong_state",
    "You can send thanks once the meeting is marked done.",
  ],
  one_note_per_meeting: [
    "already_thanked",
    "You already sent thanks for this meeting.",
  ],
  no_self_thank: ["self_thank", "You cannot thank yourself."],
  endorse_own_skills: [
    "invalid",
    "Choose from the skills on their profile.",
    "skills",
  ],
  claim_needs_address: [
    "forbidden",
    "This note was sent to another address. Confirm that address on your account to claim it.",
  ],
  one_past_note_a_month: [
    "rate_limited",
    "You thanked this person for a past meeting in the last 30 days.",
  ],
  one_claim_a_month: [
    "already_thanked",
    "You already have a note that this person wrote within 30 days of this one.",
  ],
  five_past_notes_a_day: [
    "rate_limited",
    "You have thanked five people for past meetings in a day.",
  ],
  notes_pkey: ID_TAKEN,
}
