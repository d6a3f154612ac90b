import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption, AppText } from "@/components/base/AppText"
import {
  formatForOther,
  formatMoment,
  type OtherClock,
} from "@/lib/time/format"

type TimeLabelProps = { time: string; other: OtherClock }

/** A time on the viewer's clock, and on the other person's where that differs. */
export function TimeLabel({ time, other }: TimeLabelProps): ReactElement {
  const theirs = formatForOther(time, other)
  return (
    <View className="flex-1">
      <AppText>{formatMoment(time)}</AppText>
      {theirs !== null && <Caption>{theirs}</Caption>}
    </View>
  )
}
