import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native"
import { clsx } from "clsx"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { ChevronLeftIcon } from "@/components/base/icons"
import { isolateBidi, t } from "@/lib/i18n"
import { useFocusHome } from "@/lib/platform/focus"
import { usePageTitle } from "@/lib/platform/title"
import { OfflineBanner } from "./OfflineBanner"
import { RefreshBanner } from "./RefreshBanner"

export type ScreenProps = {
  title: string
  /** Sits before the title. */
  picture?: ReactNode
  /** Sits at the header's end. */
  action?: ReactNode
  /** Set where the screen itself says why its button is disabled offline. */
  explainsOffline?: boolean
  children: ReactNode
}

export function Screen({
  title,
  picture,
  action,
  explainsOffline,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation()
  const { key } = useRoute()
  const inStack = useNavigationState(state => state.type === "stack")
  const isFirst = useNavigationState(state => state.routes[0]?.key === key)
  const hasBack = inStack && !isFirst
  const inView = useIsFocused()
  const home = useFocusHome(inView)
  const { top, bottom } = useSafeAreaInsets()
  usePageTitle(title, inView)

  return (
    <View
      ref={home}
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: inStack ? bottom : 0 }}
    >
      <View className="min-h-14 flex-row items-center border-b border-line px-1">
        {hasBack && (
          <Button
            iconOnly
            variant="plain"
            icon={ChevronLeftIcon}
            label={t("nav.back")}
            onPress={navigation.goBack}
          />
        )}
        {picture && <View className="pr-3">{picture}</View>}
        <AppText
          variant="header"
          role="heading"
          aria-level={1}
          numberOfLines={2}
          className={clsx("flex-1 pr-3", !hasBack && "pl-3")}
        >
          {isolateBidi(title)}
        </AppText>
        {action}
      </View>
      <OfflineBanner inView={inView} withHint={!explainsOffline} />
      {inView && <RefreshBanner />}
      {children}
    </View>
  )
}
