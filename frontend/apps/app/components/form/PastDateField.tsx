import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { View } from "react-native"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { DatePicker } from "./DatePicker"
import { LabelledField } from "./LabelledField"

type PastDateFieldProps<Typed extends FieldValues, Valid> = FieldProps<
  Typed,
  Valid
> & {
  label: string
  hint: string
}

export function PastDateField<Typed extends FieldValues, Valid>({
  label,
  hint,
  ...field
}: PastDateFieldProps<Typed, Valid>): ReactElement {
  const { value, error, onChange } = useField<string, Typed, Valid>(field)
  return (
    <LabelledField revealsError {...{ label, hint, error }}>
      <View className="rounded-md border border-line px-3.5">
        <DatePicker kind="pastDate" {...{ label, value, onChange }} />
      </View>
    </LabelledField>
  )
}
