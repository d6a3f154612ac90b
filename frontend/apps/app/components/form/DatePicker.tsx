import DateTimePicker from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { View } from "react-native"
import { dateOptions } from "./nativePicker"
import type { PickerProps } from "./pickerProps"

/** The iOS picker. Android and the web have twins. */
export function DatePicker(props: PickerProps): ReactElement {
  return (
    <View className="min-h-12 items-start justify-center">
      <DateTimePicker
        {...dateOptions(props)}
        mode={props.kind === "moment" ? "datetime" : "date"}
        display="compact"
        accessibilityLabel={props.label}
      />
    </View>
  )
}
