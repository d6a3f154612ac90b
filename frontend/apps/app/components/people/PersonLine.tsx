import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Caption, AppText } from "@/components/base/AppText"
import { isolateBidi } from "@/lib/i18n"
import { fullName, type Someone } from "@/lib/users/names"
import { Avatar } from "./Avatar"

type PersonLineProps = {
  person: Someone
  /** Takes the name's place. */
  title?: ReactNode
  detail?: string
  /** Cuts a long detail short, where a tap shows all of it. */
  brief?: boolean
  /** Keeps its corner, however large the text. */
  mark?: ReactElement | false
  /** Sits at the line's end, or under it where text is large. */
  children?: ReactNode
}

export function PersonLine({
  person,
  title,
  detail,
  brief,
  mark,
  children,
}: PersonLineProps): ReactElement {
  return (
    <View className="flex-row items-start gap-3">
      <Avatar person={person} />
      <View className="min-h-10 flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
        <View className="max-w-full grow basis-[7.5rem]">
          {title ?? (
            <AppText variant="strong">{isolateBidi(fullName(person))}</AppText>
          )}
          {detail ? (
            <Caption numberOfLines={brief ? 2 : undefined}>{detail}</Caption>
          ) : null}
        </View>
        {children}
      </View>
      {mark && <View className="h-10 justify-center">{mark}</View>}
    </View>
  )
}
