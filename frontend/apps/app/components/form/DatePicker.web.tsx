import { clsx } from "clsx"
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

/** The browser's field has no weekday and cannot wrap, so it shows only while in use. */
export function DatePicker(props: PickerProps): ReactElement {
  const { kind, label, value, onChange } = props
  const { type, show, read } = KINDS[kind]
  const today = toCalendarDate(new Date(useNow()))
  // A reading that is no instant stays in the field, to be corrected.
  const [typed, setTyped] = useState("")

  return (
    <div className="@container relative min-h-12">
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
        className={clsx(
          "absolute inset-y-0 -left-3.5 h-full w-[calc(100%+20px)] cursor-pointer rounded-md bg-page pr-1.5 pl-3.5 font-regular text-[min(0.9375rem,7.5cqw)] text-ink scheme-light-dark",
          value && "not-focus-within:opacity-0"
        )}
      />
    </div>
  )
}
