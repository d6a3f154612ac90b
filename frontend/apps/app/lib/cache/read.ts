import { useIsFocused } from "@react-navigation/native"
import type { Page } from "@skilled-people/shared"
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query"
import { get } from "@/lib/api/client"
import { useAfterPaint } from "@/lib/useAfterPaint"

export type Pages<Item> = InfiniteData<Page<Item>, string | undefined>

type ListOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Pages<Item>,
  QueryKey,
  string | undefined
> & { queryFn?: QueryFunction<Page<Item>, QueryKey, string | undefined> }

export type List<Item> = {
  /** Undefined until the first page has come, from the cache or the server. */
  items: Item[] | undefined
  error: Error | null
  hasMore: boolean
  loadMore(): void
  refresh(): Promise<unknown>
}

export function itemsOf<Item>(data: Pages<Item>): Item[] {
  return data.pages.flatMap(page => page.items)
}

export function listOptions<Item>(
  name: string,
  url: string,
  params: object = {}
): ListOptions<Item> {
  return infiniteQueryOptions({
    queryKey: [name, url, params] as QueryKey,
    queryFn: ({ pageParam }) =>
      get<Page<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
  })
}

/** A screen shows what is cached before it starts to refresh. */
function useInView(key: QueryKey): boolean {
  const inView = useIsFocused()
  const isCached = useQueryClient().getQueryData(key) !== undefined
  return useAfterPaint(inView, inView && !isCached)
}

/** A paged list, refreshed whenever its screen comes into view. */
export function useList<Item>(options: ListOptions<Item>): List<Item> {
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    { ...options, subscribed: useInView(options.queryKey) }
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
    refresh: () => refetch(),
  }
}

export type Detail<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "error" | "refetch" | "isPlaceholderData" | "dataUpdatedAt"
>

type DetailOptions<Data, Row> = {
  key: QueryKey
  url: string
  /** Shows a row from the cached lists of this name until the whole has come. */
  seed: { list: string; from(row: Row): Data | false }
  refetchAfter?(data: Data): number | false
}

export function useDetail<Data extends object, Row>({
  key,
  url,
  seed,
  refetchAfter,
}: DetailOptions<Data, Row>): Detail<Data> {
  const client = useQueryClient()
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: key,
    queryFn: () => get<Data>(url),
    subscribed: useInView(key),
    refetchInterval: ({ state }) =>
      state.data && refetchAfter ? refetchAfter(state.data) : false,
  })
  const seeded =
    data || error
      ? undefined
      : client
          .getQueriesData<Pages<Row>>({ queryKey: [seed.list] })
          .flatMap(([, pages]) => (pages ? itemsOf(pages) : []))
          .map(seed.from)
          .find(row => row !== false)

  return {
    data: data ?? seeded,
    error,
    refetch,
    isPlaceholderData: !data,
    dataUpdatedAt,
  }
}
