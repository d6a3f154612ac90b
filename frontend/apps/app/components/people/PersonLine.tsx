import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Caption, Words } from "@/components/base/Words"
import { isolate } from "@/lib/text"
import { fullName, type Someone } from "@/lib/users/names"
import { Avatar } from "./Avatar"

type PersonLineProps = {
  person: Someone
  /** Takes the name's place. */
  title?: ReactNode
  detail?: string
  /** Sits at the line's end, or under it where text is large. */
  children?: ReactNode
}

export function PersonLine({
  person,
  title,
  detail,
  children,
}: PersonLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={person} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full grow basis-[7.5rem]">
          {title ?? <Words variant="strong">{isolate(fullName(person))}</Words>}
          {detail ? <Caption>{detail}</Caption> : null}
        </View>
        {children}
      </View>
    </View>
  )
}
