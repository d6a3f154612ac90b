import type {
  Meeting,
  MeetingDetail,
  MeetingParams,
} from "@skilled-people/shared"
import {
  useInfiniteQuery,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query"
import { useEffect } from "react"
import { invalidateAfterFetch } from "@/lib/cache/invalidate"
import {
  detailOptions,
  listOptions,
  type DetailOptions,
  type ListOptions,
} from "@/lib/cache/options"
import {
  itemsOf,
  useDetail,
  useList,
  type Detail,
  type List,
} from "@/lib/cache/read"
import { meOptions, useMe } from "@/lib/users/me"
import { untilNextChange } from "./timing"

export type MeetingBox = MeetingParams["box"]

export const MEETING_BOXES = ["incoming", "outgoing"] as const

export function boxOptions(box: MeetingBox): ListOptions<Meeting> {
  return listOptions("GET /meetings", { query: { box } })
}

/** Loads the boxes that are missing or out of date, so that Meetings knows which to open. */
export function prefetchBoxes(client: QueryClient): void {
  for (const box of MEETING_BOXES) {
    void client.prefetchInfiniteQuery({
      ...boxOptions(box),
      staleTime: Infinity,
    })
  }
}

/** Refetches a box, in view or not, when a passing time changes whose turn it is. */
export function useRefetchWhenDue(box: MeetingBox): void {
  const { data, dataUpdatedAt, errorUpdatedAt, refetch } = useInfiniteQuery({
    ...boxOptions(box),
    enabled: false,
  })

  useEffect(() => {
    const wait = data && untilNextChange(itemsOf(data))
    if (!wait) return
    const timer = setTimeout(() => void refetch({ cancelRefetch: false }), wait)
    return () => clearTimeout(timer)
  }, [data, dataUpdatedAt, errorUpdatedAt, refetch])
}

export function meetingOptions(id: string): DetailOptions<MeetingDetail> {
  return {
    ...detailOptions("GET /meetings/:id", { params: { id } }),
    refetchInterval: ({ state }) =>
      state.data ? untilNextChange([state.data]) : false,
  }
}

export function useMeetings(box: MeetingBox): List<Meeting> {
  const client = useQueryClient()
  const list = useList(boxOptions(box))

  // The badge must agree with the rows, whose news can lapse with no event.
  const news = list.items?.filter(meeting => meeting.unread).length
  const counted = useMe().unread[box]
  useEffect(() => {
    if (news !== undefined && news < counted)
      void invalidateAfterFetch(client, meOptions)
  }, [client, news, counted])

  return list
}

export function useMeeting(id: string): Detail<MeetingDetail> {
  return useDetail(meetingOptions(id), {
    list: "GET /meetings",
    from: (row, whole) =>
      row.id === id && { shared_group: null, intro: null, ...whole, ...row },
  })
}

/** Shows the meeting that a write returned, without waiting for a refetch. */
export function useCacheMeeting(): (meeting: MeetingDetail) => void {
  const client = useQueryClient()
  return meeting =>
    client.setQueryData(meetingOptions(meeting.id).queryKey, meeting)
}
