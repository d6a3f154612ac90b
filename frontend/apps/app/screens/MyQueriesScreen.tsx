import type { ReactElement } from "react"
import { CircleQuestionMarkIcon } from "@/components/base/icons"
import { Screen } from "@/components/layout/Screen"
import { NewQueryButton } from "@/components/queries/NewQueryButton"
import { QueryCard } from "@/components/queries/QueryCard"
import { EmptyState } from "@/components/states/EmptyState"
import { idOf, PagedList } from "@/components/states/PagedList"
import { t } from "@/lib/i18n"
import { useOwnQueries } from "@/lib/queries/query"

export function MyQueriesScreen(): ReactElement {
  return (
    <Screen title={t("query.mine")} action={<NewQueryButton />}>
      <PagedList
        list={useOwnQueries()}
        keyOf={idOf}
        row={query => <QueryCard query={query} />}
        empty={
          <EmptyState
            icon={CircleQuestionMarkIcon}
            text={t("query.none")}
            hint={t("query.noneHint")}
          />
        }
      />
    </Screen>
  )
}
