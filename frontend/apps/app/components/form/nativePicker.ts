import { fromCalendarDate, toCalendarDate } from "@/lib/time/calendar"
import type { PickerProps } from "./pickerProps"

type DateOptions = {
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onValueChange(event: unknown, picked: Date): void
}

/** Our values as the system pickers of both phones take them. */
export function dateOptions({
  kind,
  value,
  onChange,
}: PickerProps): DateOptions {
  return kind === "moment"
    ? {
        value: new Date(value),
        minimumDate: new Date(),
        onValueChange: (_, picked) =>
          onChange(new Date(new Date(picked).setSeconds(0, 0)).toISOString()),
      }
    : {
        value: fromCalendarDate(value),
        maximumDate: new Date(),
        onValueChange: (_, picked) => onChange(toCalendarDate(picked)),
      }
}
