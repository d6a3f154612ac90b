import type { MeetingMode } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { useWatch, type FieldValues, type Path } from "react-hook-form"
import { TextField, VERBATIM } from "@/components/form/TextField"
import type { FieldProps } from "@/lib/forms/useField"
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

/** A link, a number or a place, to suit the form's mode. */
export function PlaceField<Typed extends FieldValues, Valid>({
  modeName,
  ...field
}: PlaceFieldProps<Typed, Valid>): ReactElement {
  const mode: MeetingMode = useWatch({ control: field.control, name: modeName })
  return (
    <TextField
      {...field}
      {...KEYBOARDS[mode]}
      label={t(`placeLabel.${mode}`)}
      placeholder={t("request.placeLater")}
    />
  )
}
