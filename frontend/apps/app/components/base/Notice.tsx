import { clsx } from "clsx"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { HeartIcon } from "./icons"

type NoticeProps = {
  title: string
  body?: string
  thanks?: boolean
  /** Takes the place of the heart. */
  picture?: ReactElement
  children?: ReactNode
}

export function Notice({
  title,
  body,
  thanks,
  picture,
  children,
}: NoticeProps): ReactElement {
  return (
    <View
      className={clsx(
        "flex-row gap-3 rounded-md p-3.5",
        thanks ? "bg-thanks" : "border border-line"
      )}
    >
      {picture ??
        (thanks && <Icon icon={HeartIcon} tone="thanks-ink" size={20} />)}
      <View className="flex-1 gap-3">
        <View className="gap-0.5">
          <AppText variant="strong" tone={thanks ? "thanks-ink" : "ink"}>
            {title}
          </AppText>
          {body !== undefined && (
            <AppText selectable tone={thanks ? "thanks-ink" : "quiet-ink"}>
              {body}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  )
}
