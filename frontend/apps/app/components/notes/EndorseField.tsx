import { MAX_ENDORSEMENTS } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { View } from "react-native"
import { Chip } from "@/components/base/Chip"
import { CheckIcon } from "@/components/base/icons"
import { LabelledField } from "@/components/form/LabelledField"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { t } from "@/lib/i18n"

type EndorseFieldProps<Typed extends FieldValues, Valid> = FieldProps<
  Typed,
  Valid
> & {
  skills: string[]
}

export function EndorseField<Typed extends FieldValues, Valid>({
  skills,
  ...field
}: EndorseFieldProps<Typed, Valid>): ReactElement {
  const { value, error, onChange } = useField<string[], Typed, Valid>(field)
  const [refused, setRefused] = useState(false)
  const full = value.length >= MAX_ENDORSEMENTS
  // A draft may name a skill that was since removed, which must be undoable.
  const offered = [...new Set([...skills, ...value])]

  function toggle(tag: string): void {
    const chosen = value.includes(tag)
    setRefused(full && !chosen)
    if (chosen) onChange(value.filter(kept => kept !== tag))
    else if (!full) onChange([...value, tag])
  }

  return (
    <LabelledField
      revealsError
      label={t("composer.endorse")}
      aside={t("form.countOf", { used: value.length, max: MAX_ENDORSEMENTS })}
      error={refused ? t("composer.tooMany", { max: MAX_ENDORSEMENTS }) : error}
    >
      <View
        role="group"
        aria-label={t("composer.endorse")}
        className="flex-row flex-wrap gap-2"
      >
        {offered.map(tag => {
          const chosen = value.includes(tag)
          return (
            <Chip
              key={tag}
              role="checkbox"
              aria-checked={chosen}
              label={tag}
              surface={chosen ? "thanks" : "quiet"}
              before={chosen ? CheckIcon : undefined}
              faint={full && !chosen}
              onPress={() => toggle(tag)}
            />
          )
        })}
      </View>
    </LabelledField>
  )
}
