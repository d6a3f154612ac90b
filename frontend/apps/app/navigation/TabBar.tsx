import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { useQueryClient } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"
import { Tappable } from "@/components/base/Tappable"
import { t } from "@/lib/i18n"
import { arrowKeyProps } from "@/lib/platform/keys"
import { useMe } from "@/lib/users/me"
import type { TabRoutes } from "./routes"
import { TAB_SCREENS } from "./screens"

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { badge } = useMe()
  const client = useQueryClient()

  // Pressing the open tab refreshes it, which is all that a browser has for pulling.
  function press(
    { key, name }: (typeof state.routes)[number],
    isOpen: boolean
  ): void {
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true })
    if (isOpen) void client.refetchQueries({ type: "active" })
    else navigation.navigate(name)
  }

  return (
    <View
      role="tablist"
      aria-label={t("nav.tabs")}
      {...arrowKeyProps()}
      className="flex-row border-t border-line bg-page web:order-last"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes
        const label = t(`tab.${name}`)
        const count = name === "Meetings" ? badge : 0
        const tone = index === state.index ? "ink" : "quiet-ink"
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            aria-label={count > 0 ? t("nav.withNews", { label, count }) : label}
            onPress={() => press(route, index === state.index)}
            className="min-h-15 grow items-center justify-center gap-1 py-1.5"
          >
            <View>
              <Icon icon={TAB_SCREENS[name].icon} tone={tone} size={22} />
              {count > 0 && (
                <View className="absolute -top-1.5 left-3.5 min-w-4 items-center rounded-full bg-danger px-1">
                  <AppText
                    variant="tab"
                    tone="main-ink"
                    maxFontSizeMultiplier={1.3}
                    className="web:text-[11px]/[16px] web:whitespace-nowrap"
                  >
                    {count}
                  </AppText>
                </View>
              )}
            </View>
            <AppText variant="tab" tone={tone} maxFontSizeMultiplier={1.6}>
              {label}
            </AppText>
          </Tappable>
        )
      })}
    </View>
  )
}
