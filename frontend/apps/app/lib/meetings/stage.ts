import type { Meeting, Person } from "@skilled-people/shared"

/** Where a meeting stands for the viewer. The API's `turn` decides; this names it. */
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

export function stageOf(meeting: Meeting, viewerId: string): Stage {
  const helping = meeting.helper.id === viewerId
  const timed = meeting.proposed_times.length > 0
  const viewersTurn = meeting.turn === "you"
  switch (meeting.status) {
    case "requested":
      if (!viewersTurn) return helping ? "staleForHelper" : "waiting"
      if (!helping) return "staleForReceiver"
      return timed ? "answer" : "nameTime"
    case "accepted":
      return viewersTurn ? "markDone" : "upcoming"
    case "done":
      if (viewersTurn) return "thank"
      if (meeting.note_id) return helping ? "wasThanked" : "thanked"
      return helping ? "helped" : "met"
    case "declined":
      return helping ? "declined" : "wasDeclined"
    case "cancelled":
      return "cancelled"
  }
}

export function isLive({ status }: Meeting): boolean {
  return status === "requested" || status === "accepted"
}
