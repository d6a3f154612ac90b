import { clsx } from "clsx"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n"
import { arrowKeyProps } from "@/lib/platform/keys"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"

export type Segment<Value> = {
  value: Value
  label: string
  icon?: LucideIcon
  /** How many new things wait behind it. */
  news?: number
}

type SegmentedControlProps<Value> = {
  label: string
  /** Tabs switch what is shown below; radios are a form's choice. */
  kind: "tab" | "radio"
  segments: Segment<Value>[]
  value: Value
  onChange(value: Value): void
}

export function SegmentedControl<Value>({
  label,
  kind,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role={kind === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      {...arrowKeyProps()}
      className="flex-row flex-wrap rounded-md bg-quiet"
    >
      {segments.map(({ news = 0, ...segment }) => {
        const chosen = segment.value === value
        const tone = chosen ? "ink" : "quiet-ink"
        return (
          <Tappable
            key={segment.label}
            role={kind}
            aria-label={
              news > 0
                ? t("nav.withNews", { label: segment.label, count: news })
                : segment.label
            }
            {...{ [kind === "tab" ? "aria-selected" : "aria-checked"]: chosen }}
            onPress={() => onChange(segment.value)}
            className="min-h-11 grow p-[3px]"
          >
            <View
              className={clsx(
                "grow flex-row items-center justify-center gap-1.5 rounded-sm px-1",
                chosen && "bg-page"
              )}
            >
              {segment.icon && (
                <Icon icon={segment.icon} tone={tone} size={16} />
              )}
              <AppText variant="label" tone={tone}>
                {segment.label}
              </AppText>
              {news > 0 && <View className="size-2 rounded-full bg-danger" />}
            </View>
          </Tappable>
        )
      })}
    </View>
  )
}
