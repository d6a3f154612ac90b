import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { Icon } from "@/components/base/Icon"
import { CalendarIcon } from "@/components/base/icons"
import { Tappable } from "@/components/base/Tappable"
import { Words } from "@/components/base/Words"
import { formatCalendarDate, formatMoment } from "@/lib/time/format"
import { dateOptions } from "./nativePicker"
import type { PickerProps } from "./pickerProps"

export function DatePicker(props: PickerProps): ReactElement {
  const isMoment = props.kind === "moment"
  const shown = (isMoment ? formatMoment : formatCalendarDate)(props.value)

  // Android has no dialog for both, so the time's follows the date's.
  function open(): void {
    const { onValueChange, ...range } = dateOptions(props)
    DateTimePickerAndroid.open({
      ...range,
      mode: "date",
      onValueChange: isMoment
        ? (_, value) =>
            DateTimePickerAndroid.open({ mode: "time", value, onValueChange })
        : onValueChange,
    })
  }

  return (
    <Tappable
      aria-label={props.label}
      aria-valuetext={shown}
      onPress={open}
      className="min-h-12 flex-row items-center gap-2.5"
    >
      <Icon icon={CalendarIcon} tone="quiet-ink" />
      <Words className="shrink">{shown}</Words>
    </Tappable>
  )
}
