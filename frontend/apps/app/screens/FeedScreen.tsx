import { useNavigation } from "@react-navigation/native"
import type { FeedItem } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Heading } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { UsersIcon } from "@/components/base/icons"
import { Screen } from "@/components/layout/Screen"
import { NoteCard } from "@/components/notes/NoteCard"
import { WaitingNotes } from "@/components/notes/WaitingNotes"
import { NewQueryButton } from "@/components/queries/NewQueryButton"
import { QueryCard } from "@/components/queries/QueryCard"
import { EmptyState } from "@/components/states/EmptyState"
import { PagedList } from "@/components/states/PagedList"
import { useList } from "@/lib/cache/read"
import { feedOptions } from "@/lib/feed/query"
import { t } from "@/lib/i18n"
import { useMe } from "@/lib/users/me"

function keyOf(item: FeedItem): string {
  return item.type === "note" ? item.note.id : item.query.id
}

function row(item: FeedItem): ReactElement {
  return item.type === "note" ? (
    <NoteCard note={item.note} />
  ) : (
    <QueryCard query={item.query} />
  )
}

export function FeedScreen(): ReactElement {
  const navigation = useNavigation()
  const feed = useList(feedOptions)
  const hasNoGroup = useMe().groups.length === 0
  const count = feed.items?.length

  const header = (
    <>
      <WaitingNotes />
      {(hasNoGroup || count === 0) && (
        <EmptyState icon={count ? undefined : UsersIcon} text={t("feed.empty")}>
          <Button
            variant="filled"
            label={t("groups.browse")}
            onPress={() => navigation.navigate("Groups")}
          />
        </EmptyState>
      )}
      {hasNoGroup && Boolean(count) && (
        <Heading tone="quiet-ink" className="border-t border-line px-4 pt-4">
          {t("feed.elsewhere")}
        </Heading>
      )}
    </>
  )

  return (
    <Screen title={t("tab.Feed")} action={<NewQueryButton />}>
      <PagedList
        list={feed}
        header={header}
        keyOf={keyOf}
        row={row}
        empty={null}
      />
    </Screen>
  )
}
