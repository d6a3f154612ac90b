import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { XIcon } from "@/components/base/icons"
import { Caption } from "@/components/base/Words"
import { DatePicker } from "@/components/form/DatePicker"
import { t } from "@/lib/text"
import { formatForOther, type OtherClock } from "@/lib/time/format"

type TimeInputProps = {
  label: string
  value: string
  other: OtherClock
  onChange(instant: string): void
  onRemove?(): void
}

export function TimeInput({
  other,
  onRemove,
  ...picker
}: TimeInputProps): ReactElement {
  const theirs = formatForOther(picker.value, other)
  return (
    <View className="flex-row items-center rounded-md border border-line">
      <View className="flex-1 px-3.5">
        <DatePicker kind="moment" {...picker} />
        {theirs !== null && <Caption className="pb-2.5">{theirs}</Caption>}
      </View>
      {onRemove && (
        <Button
          iconOnly
          variant="plain"
          icon={XIcon}
          label={t("form.remove", { name: picker.label })}
          onPress={onRemove}
        />
      )}
    </View>
  )
}
