import { useState, type ReactElement } from "react"
import { SearchIcon } from "@/components/base/icons"
import { KeyboardFrame } from "@/components/layout/KeyboardFrame"
import { Screen } from "@/components/layout/Screen"
import { SearchBar } from "@/components/search/SearchBar"
import { SearchResult } from "@/components/search/SearchResult"
import { EmptyState } from "@/components/states/EmptyState"
import { idOf, PagedList } from "@/components/states/PagedList"
import { t } from "@/lib/i18n"
import { useSearch } from "@/lib/users/query"

export function SearchScreen(): ReactElement {
  const [filters, setFilters] = useState({
    q: "",
    skill: "",
    group: "",
    city: "",
  })
  const people = useSearch(filters)
  return (
    <Screen title={t("tab.Search")}>
      <KeyboardFrame>
        <SearchBar filters={filters} onChange={setFilters} />
        <PagedList
          list={people}
          keyOf={idOf}
          row={profile => <SearchResult profile={profile} />}
          empty={
            <EmptyState
              icon={SearchIcon}
              text={t("search.empty")}
              hint={t("search.emptyHint")}
            />
          }
        />
      </KeyboardFrame>
    </Screen>
  )
}
