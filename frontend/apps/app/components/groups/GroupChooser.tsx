import type { Group } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { ScrollView } from "react-native"
import { MenuRow } from "@/components/base/MenuRow"
import { Caption } from "@/components/base/Words"
import { SearchInput } from "@/components/form/SearchInput"
import { idOf } from "@/components/states/PagedList"
import { ShortList } from "@/components/states/ShortList"
import { useGroups } from "@/lib/groups/api"
import { t } from "@/lib/text"
import { GROUP_ICONS } from "./groupIcons"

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
        <ShortList
          list={groups}
          keyOf={idOf}
          row={group => (
            <MenuRow
              label={group.name}
              icon={GROUP_ICONS[group.kind]}
              onPress={() => onChoose(group)}
            />
          )}
          empty={<Caption>{t("search.empty")}</Caption>}
        />
      </ScrollView>
    </>
  )
}
