import { useEffect, type ReactElement } from "react"
import { View } from "react-native"
import { AppText, Caption } from "@/components/base/AppText"
import type { Arrived } from "@/lib/forms/useSchemaForm"
import { announce } from "@/lib/platform/announce"

export function ArrivedNotice({ title, body }: Arrived): ReactElement {
  useEffect(() => announce(`${title} ${body ?? ""}`), [title, body])
  return (
    <View className="gap-0.5">
      <AppText variant="strong" numberOfLines={3}>
        {title}
      </AppText>
      {body !== undefined && <Caption>{body}</Caption>}
    </View>
  )
}
