import { ID_TAKEN, type Refusals } from "../../http/refusals"

export const CHAT_REFUSALS: Refusals = {
  thread_is_private: [
    "forbidden",
    "Only the two people of a meeting can write here.",
  ],
  thread_is_usable: ["wrong_state", "This conversation takes no new messages."],
  messages_a_minute: ["rate_limited", "You are sending messages very fast."],
  messages_pkey: ID_TAKEN,
}
