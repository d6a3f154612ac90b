import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import { useEffect, useState, type ReactElement } from "react"
import { View } from "react-native"
import { Segments } from "@/components/base/Segments"
import { Screen } from "@/components/layout/Screen"
import { IntroList } from "@/components/meetings/IntroList"
import { MeetingList } from "@/components/meetings/MeetingList"
import { t } from "@/lib/text"
import { useMe } from "@/lib/users/me"
import type { TabRoutes } from "@/navigation/routes"

const BOXES = ["incoming", "outgoing"] as const
const SEGMENTS = [...BOXES, "introductions"] as const

export function MeetingsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, "Meetings">): ReactElement {
  const { unread } = useMe()
  const withNews = BOXES.find(box => unread[box] > 0)
  const [first, setFirst] = useState<(typeof SEGMENTS)[number]>(
    withNews ?? "incoming"
  )
  const shown = SEGMENTS.find(name => name === route.params?.segment) ?? first

  // Coming from another tab, it opens where the news is, or else where it was left.
  useEffect(
    () =>
      navigation.addListener("tabPress", () => {
        if (!navigation.isFocused()) setFirst(withNews ?? shown)
      }),
    [navigation, withNews, shown]
  )

  return (
    <Screen title={t("tab.Meetings")}>
      <View className="border-b border-line p-4">
        <Segments
          kind="tab"
          label={t("meetings.segments")}
          segments={SEGMENTS.map(value => ({
            value,
            label: t(`segment.${value}`),
            news: value === "introductions" ? 0 : unread[value],
          }))}
          value={shown}
          onChange={segment => navigation.setParams({ segment })}
        />
      </View>
      {shown === "introductions" ? (
        <IntroList />
      ) : (
        <MeetingList key={shown} box={shown} />
      )}
    </Screen>
  )
}
