import { useState, type ReactElement } from "react"
import { fromWallClock, toCalendarDate, toWallClock } from "@/lib/time/calendar"
import { useNow } from "@/lib/time/useNow"
import { PickedDate } from "./PickedDate"
import type { PickerProps } from "./pickerProps"

const asIs = (date: string): string => date

const KINDS = {
  moment: { type: "datetime-local", show: toWallClock, read: fromWallClock },
  pastDate: { type: "date", show: asIs, read: asIs },
}

/** The browser's field has no weekday and cannot wrap, so index.html shows it only while in use. */
export function DatePicker(props: PickerProps): ReactElement {
  const { kind, label, value, onChange } = props
  const { type, show, read } = KINDS[kind]
  const today = toCalendarDate(new Date(useNow()))
  // A reading that is no instant stays in the field, to be corrected.
  const [typed, setTyped] = useState("")

  return (
    <div className="date-field">
      {value && (
        <div aria-hidden>
          <PickedDate {...props} />
        </div>
      )}
      <input
        type={type}
        aria-label={label}
        {...(kind === "moment" ? { min: `${today}T00:00` } : { max: today })}
        value={read(typed) === value ? typed : value && show(value)}
        onChange={({ target }) => {
          setTyped(target.value)
          onChange(read(target.value))
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
      />
    </div>
  )
}
