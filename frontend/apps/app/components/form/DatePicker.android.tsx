import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { Tappable } from "@/components/base/Tappable"
import { dateOptions } from "./nativePicker"
import { formatPicked, PickedDate } from "./PickedDate"
import type { PickerProps } from "./pickerProps"

export function DatePicker(props: PickerProps): ReactElement {
  // Android has no dialog for both, so the time's follows the date's.
  function open(): void {
    const { onValueChange, ...range } = dateOptions(props)
    DateTimePickerAndroid.open({
      ...range,
      mode: "date",
      onValueChange:
        props.kind === "moment"
          ? (_, value) =>
              DateTimePickerAndroid.open({
                mode: "time",
                value,
                timeZoneName: range.timeZoneName,
                onValueChange,
              })
          : onValueChange,
    })
  }

  return (
    <Tappable
      aria-label={props.label}
      aria-valuetext={formatPicked(props)}
      onPress={open}
    >
      <PickedDate {...props} />
    </Tappable>
  )
}
