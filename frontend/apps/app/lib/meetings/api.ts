import type { MeetingDetail } from "@skilled-people/shared"
import { call } from "@/lib/api/client"

export type ActionRequest =
  { action: "accept"; time: string } | { action: "decline" | "cancel" | "done" }

export const STATUS_AFTER = {
  accept: "accepted",
  decline: "declined",
  cancel: "cancelled",
  done: "done",
} as const

export function sendMeetingAction(
  id: string,
  request: ActionRequest
): Promise<MeetingDetail> {
  const params = { id }
  return request.action === "accept"
    ? call("POST /meetings/:id/accept", {
        params,
        body: { time: request.time },
      })
    : call(`POST /meetings/:id/${request.action}`, { params })
}
