import { useState, type ReactElement } from "react"
import { fromWallClock, toCalendarDate, toWallClock } from "@/lib/time/calendar"
import { useNow } from "@/lib/time/useNow"
import type { PickerProps } from "./pickerProps"

const asIs = (date: string): string => date

const KINDS = {
  moment: { type: "datetime-local", show: toWallClock, read: fromWallClock },
  pastDate: { type: "date", show: asIs, read: asIs },
}

export function DatePicker({
  kind,
  label,
  value,
  onChange,
}: PickerProps): ReactElement {
  const { type, show, read } = KINDS[kind]
  const today = toCalendarDate(new Date(useNow()))
  // A reading that is no instant stays in the field, to be corrected.
  const [typed, setTyped] = useState("")

  return (
    <input
      type={type}
      aria-label={label}
      {...(kind === "moment" ? { min: `${today}T00:00` } : { max: today })}
      value={read(typed) === value ? typed : value && show(value)}
      onChange={({ target }) => {
        setTyped(target.value)
        onChange(read(target.value))
      }}
      className="-mx-3.5 min-h-12 min-w-0 rounded-md bg-page px-3.5 font-regular text-body text-ink scheme-light-dark"
    />
  )
}
