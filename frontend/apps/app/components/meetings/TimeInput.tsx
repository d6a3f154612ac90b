import { clsx } from "clsx"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { XIcon } from "@/components/base/icons"
import { DatePicker } from "@/components/form/DatePicker"
import { t } from "@/lib/i18n"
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
      <View
        className={clsx(
          "flex-1 flex-row flex-wrap items-center gap-x-2 pl-3.5",
          !onRemove && "pr-3.5"
        )}
      >
        <View className="max-w-full grow basis-[11.5rem]">
          <DatePicker kind="moment" {...picker} />
        </View>
        {theirs !== null && (
          <Caption className="max-w-full py-1.5">{theirs}</Caption>
        )}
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
