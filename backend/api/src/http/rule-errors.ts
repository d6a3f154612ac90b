import type { ErrorCode } from "@skilled-people/shared"
import { constraintOf } from "../db/failure"
import { ApiError, rateLimited } from "./api-error"

type Refusal = [code: ErrorCode, message: string, field?: string]

const ID_TAKEN: Refusal = ["invalid", "That id is taken. Choose another.", "id"]

/** What each rule in the database, by its constraint name, means to a member. */
const REFUSALS: Record<string, Refusal> = {
  members_only: ["not_found", "That person is not a member."],
  former_member_has_no_name: ["unauthenticated", "Sign in to continue."],
  addresses_pkey: ["forbidden", "That address belongs to another account."],
  five_addresses: [
    "invalid",
    "An account holds at most five addresses.",
    "email",
  ],
  not_removed: [
    "cannot_join",
    "You were removed from this group. Ask the operator to let you back in.",
  ],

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
  meeting_states: [
    "wrong_state",
    "This meeting has moved on, so that is no longer possible.",
  ],
  accept_proposed_time: ["invalid", "Pick one of the proposed times.", "time"],
  done_after_time: [
    "wrong_state",
    "You can mark the meeting done once its time has passed.",
  ],
  ten_requests_a_day: ["rate_limited", "You have sent ten requests in a day."],

  thread_is_private: [
    "forbidden",
    "Only the two people of a meeting can write here.",
  ],
  thread_is_usable: ["wrong_state", "This conversation takes no new messages."],
  messages_a_minute: ["rate_limited", "You are sending messages very fast."],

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

  three_people: [
    "invalid",
    "Introduce two people other than yourself.",
    "helper_id",
  ],
  introduce_connections: [
    "not_connected",
    "You can introduce only people you share a group with or have met.",
  ],

  meetings_pkey: ID_TAKEN,
  messages_pkey: ID_TAKEN,
  notes_pkey: ID_TAKEN,
  queries_pkey: ID_TAKEN,
  offers_pkey: ID_TAKEN,
  intros_pkey: ID_TAKEN,
}

/** The refusal that an error stands for; undefined for a fault. */
export function refusalOf(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error
  const constraint = constraintOf(error)
  const refusal = constraint && REFUSALS[constraint.name]
  if (!refusal) return undefined

  const [code, message, field] = refusal
  return code === "rate_limited"
    ? rateLimited(message, Number(constraint.detail))
    : new ApiError(code, message, { field })
}
