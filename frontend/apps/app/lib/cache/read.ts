import { useIsFocused } from "@react-navigation/native"
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useDebounce } from "use-debounce"
import { hasCode } from "@/lib/api/errors"
import type { ItemOf, ListRoute } from "@/lib/api/routes"
import type { Pages } from "./keys"
import { dropLaterPages } from "./limits"
import type { DetailOptions, ListOptions } from "./options"

/** How long a search's last results stand in for the next, which spares a quick one a flicker. */
const LAST_RESULTS_MS = 300

export type List<Item> = {
  /** Undefined until the first page has come, from the cache or the server. */
  items: Item[] | undefined
  /** Why the first or the next page has not come. `useFailedRefresh` has the rest. */
  error: Error | null
  hasMore: boolean
  loadMore(): void
  /** For a list that is back at its top. The pages load again as it is scrolled. */
  dropLaterPages(): void
  refresh(): Promise<unknown>
}

export function itemsOf<Item>(data: Pages<Item>): Item[] {
  return data.pages.flatMap(page => page.items)
}

/** A paged list, refreshed whenever its screen comes into view. */
export function useList<Item>(options: ListOptions<Item>): List<Item> {
  const client = useQueryClient()
  const {
    data,
    error,
    isRefetchError,
    isPlaceholderData,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({ ...options, enabled: useIsFocused() })
  const [isSlow] = useDebounce(isPlaceholderData, LAST_RESULTS_MS)

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return
    // Joining a refresh under way brings no new page, so ask again after it.
    const joined = await fetchNextPage({ cancelRefetch: false })
    if (!joined.isError && joined.data?.pages.length === data?.pages.length) {
      await fetchNextPage({ cancelRefetch: false })
    }
  }

  return {
    items: isPlaceholderData && isSlow ? undefined : data && itemsOf(data),
    error: isRefetchError ? null : error,
    hasMore: hasNextPage,
    loadMore: () => void loadMore(),
    dropLaterPages: () =>
      client
        .getQueryCache()
        .findAll({ queryKey: options.queryKey, exact: true })
        .forEach(dropLaterPages),
    refresh: () => refetch(),
  }
}

export type Detail<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "error" | "refetch" | "isPlaceholderData" | "dataUpdatedAt"
>

/** Shows a row from a cached list until the whole has come, over an older `whole` if there is one. */
type Preview<Name extends ListRoute, Data> = {
  list: Name
  from(row: ItemOf<Name>, whole: Data | undefined): Data | false
}

/** The rows that a route gave after this time, the latest answer's first. */
function rowsSince<Name extends ListRoute>(
  client: QueryClient,
  list: Name,
  time: number
): ItemOf<Name>[] {
  return client
    .getQueryCache()
    .findAll({ queryKey: [list] })
    .filter(({ state }) => state.dataUpdatedAt > time)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => itemsOf(state.data as Pages<ItemOf<Name>>))
}

/** One thing, refreshed whenever its screen comes into view. */
export function useDetail<Data extends object, Name extends ListRoute>(
  options: DetailOptions<Data>,
  preview: Preview<Name, NoInfer<Data>>
): Detail<Data> {
  const client = useQueryClient()
  const { data, error, refetch, dataUpdatedAt, isFetchedAfterMount } = useQuery(
    {
      ...options,
      enabled: useIsFocused(),
    }
  )
  const isFresh = isFetchedAfterMount && !error
  const failedToLoad = !data && error && !hasCode(error, "unreachable")
  const previewed =
    isFresh || failedToLoad
      ? undefined
      : rowsSince(client, preview.list, dataUpdatedAt)
          .map(row => preview.from(row, data))
          .find(row => row !== false)

  return {
    data: previewed ?? data,
    error,
    refetch,
    isPlaceholderData: !data,
    dataUpdatedAt,
  }
}
