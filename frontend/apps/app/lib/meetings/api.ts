import type {
  Meeting,
  MeetingChange,
  MeetingDetail,
  MeetingParams,
  MeetingRequest,
} from "@skilled-people/shared"
import { useQueryClient } from "@tanstack/react-query"
import { post, route, send } from "@/lib/api/client"
import {
  itemsOf,
  listOptions,
  useDetail,
  useList,
  type Detail,
  type List,
} from "@/lib/api/read"
import { untilNextChange } from "./timing"

export type MeetingBox = MeetingParams["box"]

function meetingKey(id: string): string[] {
  return ["meeting", id]
}

export function useMeetings(box: MeetingBox): List<Meeting> {
  return useList({
    ...listOptions<Meeting>("meetings", "/meetings", { box }),
    refetchInterval: ({ state }) =>
      state.data ? untilNextChange(itemsOf(state.data)) : false,
  })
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
export function useKeepMeeting(): (meeting: MeetingDetail) => void {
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

export type Move =
  | { action: "accept"; time: string }
  | { action: "decline" | "cancel" | "done" | "read" }

export function moveMeeting(
  id: string,
  { action, ...body }: Move
): Promise<MeetingDetail> {
  return post(route`/meetings/${id}/${action}`, body)
}
