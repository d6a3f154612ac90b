import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import { useEffect, useState, type ReactElement } from "react"
import { View } from "react-native"
import { SegmentedControl } from "@/components/base/SegmentedControl"
import { IntroList } from "@/components/intros/IntroList"
import { Screen } from "@/components/layout/Screen"
import { MeetingList } from "@/components/meetings/MeetingList"
import { t } from "@/lib/i18n"
import { SEGMENTS, useOpeningSegment } from "@/lib/meetings/useOpeningSegment"
import { useMe } from "@/lib/users/me"

type Params = { segment?: string } | undefined

export function MeetingsScreen({
  route,
  navigation,
}: BottomTabScreenProps<{ Meetings: Params }, "Meetings">): ReactElement {
  const { unread } = useMe()
  const openingSegment = useOpeningSegment()
  const [first, setFirst] = useState(() => openingSegment("incoming"))
  const shown = SEGMENTS.find(name => name === route.params?.segment) ?? first

  useEffect(
    () =>
      navigation.addListener("tabPress", () => {
        if (!navigation.isFocused()) setFirst(openingSegment(shown))
      }),
    [navigation, openingSegment, shown]
  )

  return (
    <Screen title={t("tab.Meetings")}>
      <View className="border-b border-line p-4">
        <SegmentedControl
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
