import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption, AppText } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"
import { WifiOffIcon } from "@/components/base/icons"
import { useOnline } from "@/lib/api/connection"
import { useAnnounceChange } from "@/lib/feedback/useAnnounceChange"
import { t } from "@/lib/i18n"

type OfflineBannerProps = { withHint: boolean; inView?: boolean }

export function OfflineBanner({
  withHint,
  inView = true,
}: OfflineBannerProps): ReactElement | null {
  const online = useOnline()
  useAnnounceChange(t(online ? "state.backOnline" : "state.lost"), inView)

  if (online) return null
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 bg-quiet px-4 py-2">
      <Icon icon={WifiOffIcon} size={14} />
      <AppText variant="tag">{t("state.offline")}</AppText>
      {withHint && <Caption>{t("state.reconnect")}</Caption>}
    </View>
  )
}
