import type {
  Meeting,
  MeetingChange,
  MeetingDetail,
  MeetingParams,
  MeetingRequest,
} from "@skilled-people/shared"
import { useQueryClient, type QueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { post, route, send } from "@/lib/api/client"
import { invalidateAfterFetch } from "@/lib/cache/invalidate"
import {
  itemsOf,
  listOptions,
  useDetail,
  useList,
  type Detail,
  type List,
} from "@/lib/cache/read"
import { meOptions, useMe } from "@/lib/users/me"
import { untilNextChange } from "./timing"

export type MeetingBox = MeetingParams["box"]

export const MEETING_BOXES = ["incoming", "outgoing"] as const

export function boxOptions(
  box: MeetingBox
): ReturnType<typeof listOptions<Meeting>> {
  return listOptions("meetings", "/meetings", { box })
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

function meetingKey(id: string): string[] {
  return ["meeting", id]
}

export function useMeetings(box: MeetingBox): List<Meeting> {
  const client = useQueryClient()
  const list = useList({
    ...boxOptions(box),
    refetchInterval: ({ state }) =>
      state.data ? untilNextChange(itemsOf(state.data)) : false,
  })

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
  return useDetail<MeetingDetail, Meeting>({
    key: meetingKey(id),
    url: route`/meetings/${id}`,
    seed: {
      list: "meetings",
      from: row => row.id === id && { ...row, shared_group: null, intro: null },
    },
    refetchAfter: meeting => untilNextChange([meeting]),
  })
}

/** Shows the meeting that a write returned, without waiting for a refetch. */
export function useCacheMeeting(): (meeting: MeetingDetail) => void {
  const client = useQueryClient()
  return meeting => client.setQueryData(meetingKey(meeting.id), meeting)
}

export function requestMeeting(
  request: MeetingRequest
): Promise<MeetingDetail> {
  return post("/meetings", request)
}

export function changeMeeting(
  id: string,
  data: MeetingChange
): Promise<MeetingDetail> {
  return send({ method: "PATCH", url: route`/meetings/${id}`, data })
}

export type ActionRequest =
  | { action: "accept"; time: string }
  | { action: "decline" | "cancel" | "done" | "read" }

export function sendMeetingAction(
  id: string,
  { action, ...body }: ActionRequest
): Promise<MeetingDetail> {
  return post(route`/meetings/${id}/${action}`, body)
}
