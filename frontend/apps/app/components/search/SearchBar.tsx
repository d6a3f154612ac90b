import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Chip } from "@/components/base/Chip"
import { ChevronDownIcon, XIcon } from "@/components/base/icons"
import { SearchInput } from "@/components/form/SearchInput"
import { GroupChooser } from "@/components/groups/GroupChooser"
import { t } from "@/lib/i18n"
import type { SearchFilters } from "@/lib/users/query"

const FILTERS = ["skill", "group", "city"] as const
type Filter = (typeof FILTERS)[number]

type SearchBarProps = {
  filters: SearchFilters
  onChange(filters: SearchFilters): void
}

export function SearchBar({ filters, onChange }: SearchBarProps): ReactElement {
  const [open, setOpen] = useState<Filter | null>(null)
  const [groupName, setGroupName] = useState("")
  const set = (name: keyof SearchFilters, value: string): void =>
    onChange({ ...filters, [name]: value })

  function chip(filter: Filter): ReactElement {
    const value = filters[filter].trim()
    const label = t(`filter.${filter}`)
    const shown = filter === "group" ? groupName : value
    return value ? (
      <Chip
        key={filter}
        surface="main"
        label={shown}
        aria-label={t("search.clearFilter", { label, value: shown })}
        after={XIcon}
        onPress={() => {
          set(filter, "")
          setOpen(null)
        }}
      />
    ) : (
      <Chip
        key={filter}
        label={label}
        aria-expanded={open === filter}
        after={ChevronDownIcon}
        onPress={() => setOpen(open === filter ? null : filter)}
      />
    )
  }

  return (
    <View className="shrink gap-2.5 border-b border-line p-4">
      <SearchInput
        label={t("search.label")}
        value={filters.q}
        onChangeText={text => set("q", text)}
      />
      <View className="flex-row flex-wrap gap-2">{FILTERS.map(chip)}</View>
      {open === "group" && (
        <GroupChooser
          onChoose={group => {
            setGroupName(group.name)
            set("group", group.id)
            setOpen(null)
          }}
        />
      )}
      {(open === "skill" || open === "city") && (
        <SearchInput
          key={open}
          autoFocus
          label={t(open === "skill" ? "search.bySkill" : "search.byCity")}
          value={filters[open]}
          onChangeText={text => set(open, text)}
          onSubmitEditing={() => setOpen(null)}
        />
      )}
    </View>
  )
}
