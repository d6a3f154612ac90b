import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from "@react-navigation/native"
import type { NoteCheck } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Button } from "@/components/base/Button"
import { Notice } from "@/components/base/Notice"
import { t } from "@/lib/i18n"
import { noteDraftKey } from "@/lib/notes/query"
import { moveDraft } from "@/lib/session/drafts"
import { formatMoment } from "@/lib/time/format"

type WaitingMeetingProps = {
  meeting: NonNullable<NoteCheck["waiting_meeting"]>
  /** The draft of a past meeting's composer, which gives way and hands on what was written. */
  draft?: string
}

/** Leads to a meeting's own note, so that it is not thanked for a second time as a past one. */
export function WaitingMeeting({
  meeting: { id, helper_id, scheduled_at, done },
  draft,
}: WaitingMeetingProps): ReactElement {
  const navigation = useNavigation()

  function open(): void {
    if (draft) moveDraft(draft, noteDraftKey(id))
    const go: (screen: string, params: object) => NavigationAction = draft
      ? StackActions.replace
      : CommonActions.navigate
    navigation.dispatch(
      done
        ? go("ThankMember", { userId: helper_id, meetingId: id })
        : go("Meeting", { id })
    )
  }

  return (
    <Notice
      thanks
      title={t("notes.meetingWaits")}
      body={scheduled_at ? formatMoment(scheduled_at) : undefined}
    >
      <Button label={t("notes.thankForMeeting")} onPress={open} />
    </Notice>
  )
}
