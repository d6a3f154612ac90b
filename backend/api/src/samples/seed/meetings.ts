import type { Meeting } from "@skilled-people/shared"
import { DAY_MS, instant, type Moment } from "./moment"
import type { Member } from "./network"
import { addQuery } from "./queries"
import { CHAT_LINES } from "./words"

export type Party = {
  receiver: Member
  helper: Member
  /** A third member of their group, where it has one. */
  introducer?: Member
}

type Plan = Party & {
  status: Meeting["status"]
  noteId?: string
  messageCount?: number
  isUnread?: boolean
}

/** From a request to its first proposed time. */
export const NOTICE_MS = 7 * DAY_MS

/** Members of one group. A few in each group do most of the helping. */
export function pickParty({ random, network }: Moment): Party {
  for (;;) {
    const receiver = random.pick(network.members, 1.5)
    const { members } = random.pick(receiver.groups)
    const helper = random.pick(members, 3)
    if (helper === receiver) continue
    const third = random.pick(members, 3)
    const isThird = third !== receiver && third !== helper
    return { receiver, helper, introducer: isThird ? third : undefined }
  }
}

/** A meeting with its thread, and the query or introduction that led to it. */
export function addMeeting(
  moment: Moment,
  plan: Plan
): Pick<Meeting, "id" | "source"> {
  const { at, add, random } = moment
  const { receiver, helper, status } = plan
  const id = random.id()
  const threadId = random.id()
  const source = pickSource(moment, plan)
  const isPast = source === "past"
  const isAgreed = !isPast && (status === "accepted" || status === "done")
  const times = Array.from(
    { length: isPast ? 0 : 1 + random.below(3) },
    (_, day) => instant(at + NOTICE_MS + day * DAY_MS)
  )
  const messageCount = isPast
    ? 0
    : (plan.messageCount ?? 1 + random.below(4, 4))
  const requester = source === "intro" ? plan.introducer : receiver

  add("meetings", {
    id,
    receiver_id: receiver.id,
    helper_id: helper.id,
    mode: random.pick(["online", "in_person", "phone"], 2),
    proposed_times: times,
    scheduled_at: isAgreed ? times[0] : null,
    place_or_link: isAgreed ? "https://call.made-up.example/room" : null,
    status,
    source,
    query_id: source === "query" ? addQuery(moment, receiver, helper) : null,
    intro_id: source === "intro" ? addIntro(moment, plan, id) : null,
    thread_id: threadId,
    created_at: instant(at),
    requested_by: isPast ? null : requester?.id,
    note_id: plan.noteId ?? null,
    receiver_unread: !!plan.isUnread && status !== "requested",
    helper_unread: !!plan.isUnread && status === "requested",
    message_count: messageCount,
  })
  for (let seq = 1; seq <= messageCount; seq++) {
    add("messages", {
      id: random.id(),
      thread_id: threadId,
      seq,
      sender_id: seq % 2 ? receiver.id : helper.id,
      text: random.pick(CHAT_LINES),
      sent_at: instant(at + (seq - 1) * 60_000),
    })
  }
  return { id, source }
}

function pickSource({ random }: Moment, plan: Plan): Meeting["source"] {
  if (plan.messageCount) return "direct"
  if (plan.noteId && random.chance(0.1)) return "past"
  if (plan.introducer && random.chance(0.04)) return "intro"
  return random.chance(0.08) ? "query" : "direct"
}

function addIntro(
  { at, add, random }: Moment,
  party: Party,
  meetingId: string
): string {
  const id = random.id()
  add("intros", {
    id,
    introducer_id: party.introducer?.id,
    receiver_id: party.receiver.id,
    helper_id: party.helper.id,
    message: "You two should talk.",
    meeting_id: meetingId,
    created_at: instant(at),
  })
  return id
}
