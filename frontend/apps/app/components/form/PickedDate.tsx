import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"
import { CalendarIcon } from "@/components/base/icons"
import { formatCalendarDate, formatMoment } from "@/lib/time/format"
import type { PickerProps } from "./pickerProps"

export function formatPicked({ kind, value }: PickerProps): string {
  return (kind === "moment" ? formatMoment : formatCalendarDate)(value)
}

/** The face of a picker that opens elsewhere. */
export function PickedDate(props: PickerProps): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 py-2">
      <Icon icon={CalendarIcon} tone="quiet-ink" />
      <AppText className="shrink">{formatPicked(props)}</AppText>
    </View>
  )
}
