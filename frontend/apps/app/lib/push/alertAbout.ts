import { call } from "@/lib/api/client"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { otherPerson } from "@/lib/meetings/stage"
import { alertsAllowed } from "@/lib/platform/alerts"
import { nameInSentence } from "@/lib/users/names"
import type { PushEvent } from "./localPush"

/** Shows an alert for news, unless it is about the meeting or query on screen. */
export async function alertAbout(
  event: PushEvent,
  viewerId: string,
  openId: unknown
): Promise<void> {
  if (event.kind === "connected" || event.kind === "read") return
  const id = event.meeting_id ?? event.query_id
  if (!id || id === openId || !(await alertsAllowed())) return
  if (event.kind === "offer") return showToast(t("alert.offer"))

  // Both people get each event; it is news only to the one who did not cause it.
  const meeting = await call("GET /meetings/:id", { params: { id } })
  if (!meeting.unread) return
  // A note can be sent without opening the meeting, which leaves older news unread.
  if (event.kind === "note" && meeting.helper.id !== viewerId) return
  const name = nameInSentence(otherPerson(meeting, viewerId))
  // An introduction reaches its two people as a request that neither made.
  const isIntro = event.kind === "request" && meeting.source === "intro"
  showToast(t(`alert.${isIntro ? "intro" : event.kind}`, { name }))
}
