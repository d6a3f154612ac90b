import { fromCalendarDate, toCalendarDate } from "@/lib/time/calendar"
import { deviceZone, viewerZone } from "@/lib/time/zone"
import type { PickerProps } from "./pickerProps"

type DateOptions = {
  value: Date
  timeZoneName?: string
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
  const timeZoneName = deviceZone() ? undefined : viewerZone()
  return kind === "moment"
    ? {
        value: new Date(value),
        timeZoneName,
        minimumDate: new Date(),
        onValueChange: (_, picked) =>
          onChange(new Date(new Date(picked).setSeconds(0, 0)).toISOString()),
      }
    : {
        value: fromCalendarDate(value),
        timeZoneName,
        maximumDate: new Date(),
        onValueChange: (_, picked) => onChange(toCalendarDate(picked)),
      }
}
