import type { Group } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Heading, AppText } from "@/components/base/AppText"
import { Notice } from "@/components/base/Notice"
import { SearchInput } from "@/components/form/SearchInput"
import { GroupRow } from "@/components/groups/GroupRow"
import { KeyboardScroll } from "@/components/layout/KeyboardScroll"
import { Screen } from "@/components/layout/Screen"
import { InlineList } from "@/components/states/InlineList"
import { idOf } from "@/components/states/PagedList"
import { useServerConfig } from "@/lib/auth/api"
import type { List } from "@/lib/cache/read"
import { useGroups } from "@/lib/groups/query"
import { t } from "@/lib/i18n"

type GroupSectionProps = {
  title: string
  groups: List<Group>
  emptyText: string
  search?: ReactElement | false
}

function GroupSection({
  title,
  groups,
  emptyText,
  search,
}: GroupSectionProps): ReactElement {
  return (
    <>
      <View className="gap-2 px-4 pt-4">
        <Heading variant="small" tone="quiet-ink">
          {title}
        </Heading>
        {search}
      </View>
      <InlineList
        list={groups}
        keyOf={idOf}
        row={group => <GroupRow group={group} />}
        empty={
          <AppText className="border-b border-line p-4">{emptyText}</AppText>
        }
      />
    </>
  )
}

export function GroupsScreen(): ReactElement {
  const [text, setText] = useState("")
  const mine = useGroups({ joined: true })
  const available = useGroups({ joined: false, text })
  const email = useServerConfig()?.operator_email

  return (
    <Screen title={t("groups.title")}>
      <KeyboardScroll>
        <GroupSection
          title={t("groups.mine")}
          groups={mine}
          emptyText={t("groups.noneMine")}
        />
        <GroupSection
          title={t("groups.available")}
          groups={available}
          emptyText={t(text ? "search.empty" : "groups.noneAvailable")}
          search={
            (available.hasMore || text !== "") && (
              <SearchInput
                label={t("groups.find")}
                value={text}
                onChangeText={setText}
              />
            )
          }
        />
        <View className="p-4">
          <Notice
            title={t("groups.missing")}
            body={
              email ? t("groups.writeTo", { email }) : t("groups.askOperator")
            }
          />
        </View>
      </KeyboardScroll>
    </Screen>
  )
}
