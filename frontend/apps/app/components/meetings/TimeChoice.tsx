import { clsx } from "clsx"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Icon } from "@/components/base/Icon"
import { CircleCheckIcon, CircleIcon } from "@/components/base/icons"
import { Tappable } from "@/components/base/Tappable"
import { t } from "@/lib/i18n"
import { arrowKeyProps } from "@/lib/platform/keys"
import type { OtherClock } from "@/lib/time/format"
import { TimeInput } from "./TimeInput"
import { TimeLabel } from "./TimeLabel"
import type { Choice } from "./useTimeChoice"

type TimeChoiceProps = Choice & { other: OtherClock }

export function TimeChoice({
  options,
  time,
  choose,
  other,
}: TimeChoiceProps): ReactElement {
  if (!options) {
    return (
      <TimeInput
        label={t("times.meetingTime")}
        value={time ?? ""}
        other={other}
        onChange={choose}
      />
    )
  }
  return (
    <View
      role="radiogroup"
      aria-label={t("times.label")}
      {...arrowKeyProps()}
      className="gap-2"
    >
      {options.map(option => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === time}
          onPress={() => choose(option)}
          className={clsx(
            "min-h-12 flex-row items-center gap-2.5 rounded-md border px-3 py-2",
            option === time ? "border-ink" : "border-line"
          )}
        >
          <Icon
            icon={option === time ? CircleCheckIcon : CircleIcon}
            tone={option === time ? "ink" : "quiet-ink"}
            size={20}
          />
          <TimeLabel time={option} other={other} />
        </Tappable>
      ))}
    </View>
  )
}
