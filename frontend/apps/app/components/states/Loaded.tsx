import type { ReactElement } from "react"
import { Screen } from "@/components/layout/Screen"
import { isRefusal } from "@/lib/api/errors"
import type { Detail } from "@/lib/api/read"
import { Pending } from "./Pending"

type LoadedProps<Data> = {
  detail: Detail<Data>
  /** Shown until the data has come. */
  title: string
  children(data: Data): ReactElement
}

/** A screen about one thing. A refusal hides even a cached copy of it. */
export function Loaded<Data>({
  detail: { data, error, refetch },
  title,
  children,
}: LoadedProps<Data>): ReactElement {
  if (data && !isRefusal(error)) return children(data)
  return (
    <Screen title={title}>
      <Pending error={error} retry={refetch} />
    </Screen>
  )
}
