import type { NoteCheckParams } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Notice } from "@/components/base/Notice"
import { t } from "@/lib/i18n"
import { useNoteCheck } from "@/lib/notes/query"
import { WaitingMeeting } from "./WaitingMeeting"

type PastNoteWarningProps = { target: NoteCheckParams; draft: string }

export function PastNoteWarning({
  target: { receiver_id, invitee_email },
  draft,
}: PastNoteWarningProps): ReactElement | null {
  const { waiting_meeting, refusal } = useNoteCheck({
    receiver_id,
    invitee_email,
  })
  if (waiting_meeting) {
    return <WaitingMeeting meeting={waiting_meeting} draft={draft} />
  }
  return refusal && <Notice title={t("notes.limited")} body={refusal.message} />
}
