import {
  onlineManager,
  type InfiniteData,
  type Query,
  type QueryCache,
} from "@tanstack/react-query"

const KEPT_PAGES = 2
/** For each route, so that a run of searches cannot push out the meetings. */
const KEPT_ANSWERS = 50

/** The top of a list. Anything else, and a short list, is returned as it is. */
export function firstPages(data: unknown): unknown {
  const { pages, pageParams }: Partial<InfiniteData<unknown>> = data ?? {}
  if (!pages || !pageParams || pages.length <= KEPT_PAGES) return data
  return {
    pages: pages.slice(0, KEPT_PAGES),
    pageParams: pageParams.slice(0, KEPT_PAGES),
  }
}

export function dropLaterPages(query: Query): void {
  // They could not be loaded again.
  if (!onlineManager.isOnline()) return
  const data = firstPages(query.state.data)
  // `setQueryData` would also pass the list off as fresh.
  if (data !== query.state.data) query.setState({ data })
}

function isUnused(query: Query): boolean {
  return (
    query.getObserversCount() === 0 && query.state.fetchStatus !== "fetching"
  )
}

/** Bounds what no open screen holds. It goes by count, since nothing may expire offline. */
export function limitSize(cache: QueryCache): void {
  cache.subscribe(({ type, query }) => {
    if (type !== "observerRemoved" && type !== "updated") return
    if (!isUnused(query)) return
    dropLaterPages(query)

    if (query.state.data === undefined) {
      if (type === "observerRemoved") cache.remove(query)
      return
    }
    cache
      .findAll({ queryKey: [query.queryKey[0]], predicate: isUnused })
      .filter(({ state }) => state.data !== undefined)
      .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
      .slice(0, -KEPT_ANSWERS)
      .forEach(oldest => cache.remove(oldest))
  })
}
