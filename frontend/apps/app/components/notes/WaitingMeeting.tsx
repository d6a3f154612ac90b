import { useNavigation } from "@react-navigation/native"
import type { NoteCheck } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Button } from "@/components/base/Button"
import { Notice } from "@/components/base/Notice"
import { t } from "@/lib/i18n"
import { formatMoment } from "@/lib/time/format"

type WaitingMeetingProps = {
  meeting: NonNullable<NoteCheck["waiting_meeting"]>
  helperId: string
}

/** Leads to a meeting's own note, so that it is not thanked for a second time as a past one. */
export function WaitingMeeting({
  meeting: { id, scheduled_at, done },
  helperId,
}: WaitingMeetingProps): ReactElement {
  const navigation = useNavigation()
  return (
    <Notice
      thanks
      title={t("notes.meetingWaits")}
      body={scheduled_at ? formatMoment(scheduled_at) : undefined}
    >
      <Button
        label={t("notes.thankForMeeting")}
        onPress={() =>
          done
            ? navigation.navigate("ThankMember", {
                userId: helperId,
                meetingId: id,
              })
            : navigation.navigate("Meeting", { id })
        }
      />
    </Notice>
  )
}
