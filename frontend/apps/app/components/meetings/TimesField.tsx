import { MAX_PROPOSED_TIMES } from "@skilled-people/shared"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { Button } from "@/components/base/Button"
import { PlusIcon } from "@/components/base/icons"
import { LabelledField } from "@/components/form/LabelledField"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { t } from "@/lib/i18n"
import type { OtherClock } from "@/lib/time/format"
import { suggestTime } from "@/lib/time/suggest"
import { zoneName } from "@/lib/time/zone"
import { TimeInput } from "./TimeInput"

type TimesFieldProps<Typed extends FieldValues, Valid> = FieldProps<
  Typed,
  Valid
> & {
  other: OtherClock
}

export function TimesField<Typed extends FieldValues, Valid>({
  other,
  ...field
}: TimesFieldProps<Typed, Valid>): ReactElement {
  const {
    value: times,
    error,
    onChange,
  } = useField<string[], Typed, Valid>(field)
  return (
    <LabelledField
      revealsError
      label={t("times.label")}
      aside={zoneName()}
      error={error}
    >
      {times.map((time, index) => (
        <TimeInput
          key={index}
          label={t("times.numbered", { number: index + 1 })}
          value={time}
          other={other}
          onChange={picked =>
            onChange(times.map((kept, at) => (at === index ? picked : kept)))
          }
          onRemove={
            times.length > 1
              ? () => onChange(times.filter((_, at) => at !== index))
              : undefined
          }
        />
      ))}
      {times.length < MAX_PROPOSED_TIMES && (
        <Button
          icon={PlusIcon}
          label={t("times.add")}
          onPress={() =>
            onChange([...times, suggestTime(times, other.timeZone)])
          }
        />
      )}
    </LabelledField>
  )
}
