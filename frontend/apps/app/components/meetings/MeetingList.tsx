import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Button } from "@/components/base/Button"
import { CalendarIcon } from "@/components/base/icons"
import { EmptyState } from "@/components/states/EmptyState"
import { idOf, PagedList } from "@/components/states/PagedList"
import { t } from "@/lib/i18n"
import { useMeetings, type MeetingBox } from "@/lib/meetings/query"
import { MeetingRow } from "./MeetingRow"

type MeetingListProps = { box: MeetingBox }

export function MeetingList({ box }: MeetingListProps): ReactElement {
  const navigation = useNavigation()
  return (
    <PagedList
      list={useMeetings(box)}
      keyOf={idOf}
      row={meeting => <MeetingRow meeting={meeting} />}
      empty={
        <EmptyState
          icon={CalendarIcon}
          text={t(`noMeetings.${box}`)}
          hint={t(`noMeetingsHint.${box}`)}
        >
          {box === "incoming" ? (
            <Button
              label={t("groups.browse")}
              onPress={() => navigation.navigate("Groups")}
            />
          ) : (
            <Button
              label={t("meetings.findHelp")}
              onPress={() => navigation.navigate("Tabs", { screen: "Search" })}
            />
          )}
        </EmptyState>
      }
    />
  )
}
