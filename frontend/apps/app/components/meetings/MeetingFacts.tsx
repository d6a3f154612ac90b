import type { MeetingDetail } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"
import { CalendarIcon, HandshakeIcon } from "@/components/base/icons"
import { LinkedText } from "@/components/base/LinkedText"
import { t } from "@/lib/i18n"
import type { OtherClock } from "@/lib/time/format"
import { fullName } from "@/lib/users/names"
import { MODE_ICONS } from "./modes"
import { TimeLabel } from "./TimeLabel"

/** A call's link can run to hundreds of characters, and is tapped, not read. */
const BARE_LINK = /^https?:\S+$/i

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
          <Caption className="flex-1">
            {t("thread.introduced", {
              name: fullName(intro.introducer),
              message: intro.message,
            })}
          </Caption>
        </View>
      )}
      {times.map(time => (
        <View key={time} className="flex-row items-center gap-2.5">
          <Icon icon={CalendarIcon} tone="quiet-ink" />
          <TimeLabel time={time} other={other} />
        </View>
      ))}
      {place_or_link ? (
        <View className="flex-row items-center gap-2.5">
          <Icon icon={MODE_ICONS[mode]} tone="quiet-ink" />
          <LinkedText
            text={place_or_link}
            numberOfLines={BARE_LINK.test(place_or_link) ? 1 : undefined}
            className="flex-1"
          />
        </View>
      ) : null}
    </>
  )
}
