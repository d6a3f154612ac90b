import { useIsFocused } from "@react-navigation/native"
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import type { ItemOf, ListRoute } from "@/lib/api/routes"
import type { Pages } from "./keys"
import { dropLaterPages } from "./limits"
import type { DetailOptions, ListOptions } from "./options"

export type List<Item> = {
  /** Undefined until the first page has come, from the cache or the server. */
  items: Item[] | undefined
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
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    { ...options, enabled: useIsFocused() }
  )

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return
    // Joining a refresh under way brings no new page, so ask again after it.
    const joined = await fetchNextPage({ cancelRefetch: false })
    if (!joined.isError && joined.data?.pages.length === data?.pages.length) {
      await fetchNextPage({ cancelRefetch: false })
    }
  }

  return {
    items: data && itemsOf(data),
    error,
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

/** Shows a row from a cached list until the whole has come. */
type Preview<Name extends ListRoute, Data> = {
  list: Name
  from(row: ItemOf<Name>): Data | false
}

/** One thing, refreshed whenever its screen comes into view. */
export function useDetail<Data extends object, Name extends ListRoute>(
  options: DetailOptions<Data>,
  preview: Preview<Name, NoInfer<Data>>
): Detail<Data> {
  const client = useQueryClient()
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    ...options,
    enabled: useIsFocused(),
  })
  const previewed =
    data || error
      ? undefined
      : client
          .getQueriesData<Pages<ItemOf<Name>>>({ queryKey: [preview.list] })
          .flatMap(([, pages]) => (pages ? itemsOf(pages) : []))
          .map(preview.from)
          .find(row => row !== false)

  return {
    data: data ?? previewed,
    error,
    refetch,
    isPlaceholderData: !data,
    dataUpdatedAt,
  }
}
