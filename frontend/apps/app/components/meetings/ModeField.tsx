import type { MeetingMode } from "@skilled-people/shared"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { SegmentedControl } from "@/components/base/SegmentedControl"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { t } from "@/lib/i18n"
import { MODE_SEGMENTS } from "./modes"

// Without icons, so that four fit across a small phone.
const WITH_ANY = [
  { value: null, label: t("query.anyMode") },
  ...MODE_SEGMENTS.map(({ value, label }) => ({ value, label })),
]

type ModeFieldProps<Typed extends FieldValues, Valid> = FieldProps<
  Typed,
  Valid
> & {
  optional?: boolean
}

export function ModeField<Typed extends FieldValues, Valid>({
  optional,
  ...field
}: ModeFieldProps<Typed, Valid>): ReactElement {
  const { value, onChange } = useField<MeetingMode | null, Typed, Valid>(field)
  return (
    <SegmentedControl
      kind="radio"
      label={t("request.mode")}
      segments={optional ? WITH_ANY : MODE_SEGMENTS}
      value={value}
      onChange={onChange}
    />
  )
}
