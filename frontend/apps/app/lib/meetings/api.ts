import type { MeetingChange, MeetingDetail } from "@skilled-people/shared"
import { call } from "@/lib/api/client"

export type ActionRequest =
  { action: "accept"; time: string } | { action: "decline" | "cancel" | "done" }

export const STATUS_AFTER = {
  accept: "accepted",
  decline: "declined",
  cancel: "cancelled",
  done: "done",
} as const

/** A new mode that comes with no place clears the old mode's. */
export async function changeMeeting(
  id: string,
  change: MeetingChange
): Promise<MeetingDetail> {
  const params = { id }
  const read = (): Promise<MeetingDetail> =>
    call("GET /meetings/:id", { params })
  if (Object.keys(change).length === 0) return read()

  // The other person may have chosen this mode already, and given it a place.
  const clearsPlace =
    change.mode !== undefined &&
    change.place_or_link === undefined &&
    change.mode !== (await read()).mode
  const body = clearsPlace ? { ...change, place_or_link: null } : change
  return call("PATCH /meetings/:id", { params, body })
}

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
