import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { Icon } from "@/components/base/Icon"
import { CircleAlertIcon } from "@/components/base/icons"
import { useOnline } from "@/lib/api/connection"
import { useFailedRefresh } from "@/lib/cache/useFailedRefresh"
import { t } from "@/lib/i18n"

export function RefreshBanner(): ReactElement | null {
  const online = useOnline()
  const failed = useFailedRefresh()

  if (!online || !failed) return null
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 bg-quiet pl-4">
      <Icon icon={CircleAlertIcon} tone="danger" size={14} />
      <ErrorMessage
        message={t("state.notRefreshed")}
        variant="tag"
        tone="ink"
        className="shrink grow basis-[7.5rem] py-2"
      />
      <Button
        variant="plain"
        label={t("state.retry")}
        busy={failed.busy}
        onPress={failed.retry}
      />
    </View>
  )
}
