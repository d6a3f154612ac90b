import type { MeetingMode } from "@skilled-people/shared"
import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from "react"
import { useWatch, type FieldValues, type Path } from "react-hook-form"
import { TextField, VERBATIM } from "@/components/form/TextField"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { t } from "@/lib/i18n"

const KEYBOARDS = {
  online: { ...VERBATIM, inputMode: "url" },
  phone: { inputMode: "tel" },
  in_person: {},
} as const

type PlaceFieldProps<Typed extends FieldValues, Valid> = FieldProps<
  Typed,
  Valid
> & {
  modeName: Path<Typed>
}

/** A link, a number or a place, to suit the form's mode. Each mode keeps its own. */
export function PlaceField<Typed extends FieldValues, Valid>({
  modeName,
  ...field
}: PlaceFieldProps<Typed, Valid>): ReactElement {
  const mode: MeetingMode = useWatch({ control: field.control, name: modeName })
  const { value, onChange } = useField<string, Typed, Valid>(field)
  const shownMode = useRef(mode)
  const typedFor = useRef<Partial<Record<MeetingMode, string>>>({})

  const showPlaceFor = useEffectEvent((next: MeetingMode) => {
    if (next === shownMode.current) return
    typedFor.current[shownMode.current] = value
    shownMode.current = next
    onChange(typedFor.current[next] ?? "")
  })
  useLayoutEffect(() => showPlaceFor(mode), [mode])

  return (
    <TextField
      {...field}
      {...KEYBOARDS[mode]}
      // A whole invitation may be pasted.
      multiline
      className="max-h-40 min-h-12"
      label={t(`placeLabel.${mode}`)}
      placeholder={t("request.placeLater")}
    />
  )
}
