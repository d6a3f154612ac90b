import { useQueryClient } from "@tanstack/react-query"
import { itemsOf } from "@/lib/cache/read"
import { useMe } from "@/lib/users/me"
import { boxOptions, MEETING_BOXES, type MeetingBox } from "./query"

export const SEGMENTS = [...MEETING_BOXES, "introductions"] as const
type Segment = (typeof SEGMENTS)[number]

/**
 * Picks where Meetings opens: on news, else on what waits for the member, else
 * where it was left. It reads only the cache, so the choice never changes late.
 */
export function useOpeningSegment(): (left: Segment) => Segment {
  const client = useQueryClient()
  const { unread } = useMe()

  function hasWaiting(box: MeetingBox): boolean {
    const pages = client.getQueryData(boxOptions(box).queryKey)
    const meetings = pages ? itemsOf(pages) : []
    return meetings.some(meeting => meeting.turn === "you")
  }

  return left => {
    const withNews = MEETING_BOXES.find(box => unread[box] > 0)
    const waiting = MEETING_BOXES.filter(hasWaiting)
    return withNews ?? waiting.find(box => box === left) ?? waiting[0] ?? left
  }
}
