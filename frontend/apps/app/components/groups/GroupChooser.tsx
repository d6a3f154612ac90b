import type { Group } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { ScrollView } from "react-native"
import { Caption } from "@/components/base/AppText"
import { MenuRow } from "@/components/base/MenuRow"
import { SearchInput } from "@/components/form/SearchInput"
import { InlineList } from "@/components/states/InlineList"
import { idOf } from "@/components/states/PagedList"
import { useGroups } from "@/lib/groups/query"
import { t } from "@/lib/i18n"
import { groupIcon } from "./groupIcons"

type GroupChooserProps = { onChoose(group: Group): void }

export function GroupChooser({ onChoose }: GroupChooserProps): ReactElement {
  const [text, setText] = useState("")
  const groups = useGroups({ text })
  return (
    <>
      {(groups.hasMore || text !== "") && (
        <SearchInput
          label={t("groups.find")}
          value={text}
          onChangeText={setText}
        />
      )}
      <ScrollView className="max-h-56" keyboardShouldPersistTaps="handled">
        <InlineList
          list={groups}
          keyOf={idOf}
          row={group => (
            <MenuRow
              label={group.name}
              icon={groupIcon(group.kind)}
              onPress={() => onChoose(group)}
            />
          )}
          empty={<Caption>{t("search.empty")}</Caption>}
        />
      </ScrollView>
    </>
  )
}
