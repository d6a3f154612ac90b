import type { MeetingDetail } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Icon } from "@/components/base/Icon"
import { CalendarIcon, HandshakeIcon } from "@/components/base/icons"
import { LinkedText } from "@/components/base/LinkedText"
import { t } from "@/lib/i18n"
import type { OtherClock } from "@/lib/time/format"
import { nameInSentence } from "@/lib/users/names"
import { MeetingPlace } from "./MeetingPlace"
import { TimeLabel } from "./TimeLabel"

type MeetingFactsProps = {
  meeting: MeetingDetail
  times: string[]
  other: OtherClock
}

/** When and where, and who brought the two together. */
export function MeetingFacts({
  meeting: { intro, mode, place_or_link },
  times,
  other,
}: MeetingFactsProps): ReactElement {
  return (
    <>
      {intro && (
        <View className="flex-row items-center gap-2.5">
          <Icon icon={HandshakeIcon} tone="quiet-ink" />
          <LinkedText
            variant="small"
            tone="quiet-ink"
            className="flex-1"
            text={t("thread.introduced", {
              name: nameInSentence(intro.introducer),
              message: intro.message,
            })}
          />
        </View>
      )}
      {times.map(time => (
        <View key={time} className="flex-row items-center gap-2.5">
          <Icon icon={CalendarIcon} tone="quiet-ink" />
          <TimeLabel time={time} other={other} />
        </View>
      ))}
      {place_or_link ? (
        <MeetingPlace place={place_or_link} mode={mode} />
      ) : null}
    </>
  )
}
