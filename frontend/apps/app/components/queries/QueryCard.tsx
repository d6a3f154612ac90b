import { useNavigation } from "@react-navigation/native"
import type { Query } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Tappable } from "@/components/base/Tappable"
import { QuerySummary } from "./QuerySummary"

type QueryCardProps = { query: Query }

export function QueryCard({ query }: QueryCardProps): ReactElement {
  const navigation = useNavigation()
  return (
    <Tappable
      onPress={() => navigation.navigate("Query", { id: query.id })}
      className="gap-2.5 p-4"
    >
      <QuerySummary query={query} />
    </Tappable>
  )
}
