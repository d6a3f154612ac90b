import type { ReactElement } from "react"
import { Screen } from "@/components/layout/Screen"
import { isRefusal } from "@/lib/api/errors"
import type { Detail } from "@/lib/cache/read"
import { LoadingState } from "./LoadingState"

type DetailLoaderProps<Data> = {
  detail: Detail<Data>
  /** Shown until the data has come. */
  title: string
  children(data: Data): ReactElement
}

/** A screen about one thing. A refusal hides even a cached copy of it. */
export function DetailLoader<Data>({
  detail: { data, error, refetch },
  title,
  children,
}: DetailLoaderProps<Data>): ReactElement {
  if (data && !isRefusal(error)) return children(data)
  return (
    <Screen title={title}>
      <LoadingState error={error} retry={refetch} />
    </Screen>
  )
}
