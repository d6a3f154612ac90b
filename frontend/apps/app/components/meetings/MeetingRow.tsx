import { useNavigation } from "@react-navigation/native"
import type { Meeting } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Tag } from "@/components/base/Tag"
import { Tappable } from "@/components/base/Tappable"
import { PersonLine } from "@/components/people/PersonLine"
import { joinFacts, t } from "@/lib/i18n"
import { otherPerson, timesAhead } from "@/lib/meetings/stage"
import { formatDate, formatMoment } from "@/lib/time/format"
import { useNow } from "@/lib/time/useNow"
import { useMe } from "@/lib/users/me"
import { StatusTag } from "./StatusTag"

function describeWhen(meeting: Meeting, now: number): string {
  const { status, scheduled_at } = meeting
  if (status === "accepted" && scheduled_at) return formatMoment(scheduled_at)
  if (status === "done" && scheduled_at) {
    return t("meetings.met", { date: formatDate(scheduled_at) })
  }
  if (status !== "requested") {
    return t("meetings.asked", { date: formatDate(meeting.created_at) })
  }
  if (meeting.proposed_times.length === 0) return t("meetings.noTime")
  return t("meetings.proposed", { count: timesAhead(meeting, now).length })
}

type MeetingRowProps = { meeting: Meeting }

export function MeetingRow({ meeting }: MeetingRowProps): ReactElement {
  const navigation = useNavigation()
  const now = useNow()
  const me = useMe()
  return (
    <Tappable
      onPress={() => navigation.navigate("Meeting", { id: meeting.id })}
      className="p-4"
    >
      <PersonLine
        person={otherPerson(meeting, me.id)}
        detail={
          meeting.source === "past"
            ? t("meetings.past")
            : joinFacts(describeWhen(meeting, now), t(`mode.${meeting.mode}`))
        }
      >
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          {meeting.actions.includes("thank") && (
            <Tag surface="thanks" label={t("meetings.sendThanks")} />
          )}
          <StatusTag status={meeting.status} />
          {meeting.unread && (
            <View
              role="img"
              aria-label={t("meetings.unread")}
              className="size-2 rounded-full bg-danger"
            />
          )}
        </View>
      </PersonLine>
    </Tappable>
  )
}
