import type { Meeting, Person } from "@skilled-people/shared"

/** Where a meeting stands for the viewer. The API's `actions` decide; this names it. */
type Stage =
  | "answer"
  | "nameTime"
  | "waiting"
  | "staleForHelper"
  | "staleForReceiver"
  | "upcoming"
  | "markDone"
  | "thank"
  | "thanked"
  | "wasThanked"
  | "helped"
  | "met"
  | "declined"
  | "wasDeclined"
  | "cancelled"

export function otherPerson(meeting: Meeting, viewerId: string): Person {
  return meeting.helper.id === viewerId ? meeting.receiver : meeting.helper
}

export function timesAhead(meeting: Meeting, now: number): string[] {
  return meeting.proposed_times.filter(time => Date.parse(time) > now)
}

export function stageOf(
  meeting: Meeting,
  viewerId: string,
  now: number
): Stage {
  const helping = meeting.helper.id === viewerId
  const timed = meeting.proposed_times.length > 0
  switch (meeting.status) {
    case "requested":
      if (meeting.actions.includes("accept")) {
        return timed ? "answer" : "nameTime"
      }
      if (helping) return "staleForHelper"
      return timed && timesAhead(meeting, now).length === 0
        ? "staleForReceiver"
        : "waiting"
    case "accepted":
      return meeting.actions.includes("done") ? "markDone" : "upcoming"
    case "done":
      if (meeting.actions.includes("thank")) return "thank"
      if (meeting.note_id) return helping ? "wasThanked" : "thanked"
      return helping ? "helped" : "met"
    case "declined":
      return helping ? "declined" : "wasDeclined"
    case "cancelled":
      return "cancelled"
  }
}

const VIEWERS_TURN: Stage[] = [
  "answer",
  "nameTime",
  "staleForReceiver",
  "markDone",
  "thank",
]

export function waitsFor(
  meeting: Meeting,
  viewerId: string,
  now: number
): boolean {
  const stage = stageOf(meeting, viewerId, now)
  // It may have come due since the server named its actions.
  if (stage === "upcoming") return Date.parse(meeting.scheduled_at ?? "") <= now
  return VIEWERS_TURN.includes(stage)
}

export function isLive({ status }: Meeting): boolean {
  return status === "requested" || status === "accepted"
}
