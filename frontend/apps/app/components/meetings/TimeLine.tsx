import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption, Words } from "@/components/base/Words"
import {
  formatForOther,
  formatMoment,
  type OtherClock,
} from "@/lib/time/format"

type TimeLineProps = { time: string; other: OtherClock }

/** A time on the viewer's clock, and on the other person's where that differs. */
export function TimeLine({ time, other }: TimeLineProps): ReactElement {
  const theirs = formatForOther(time, other)
  return (
    <View className="flex-1">
      <Words>{formatMoment(time)}</Words>
      {theirs !== null && <Caption>{theirs}</Caption>}
    </View>
  )
}
