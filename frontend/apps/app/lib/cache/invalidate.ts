import type { Query, QueryClient, QueryFilters } from "@tanstack/react-query"
import type { RouteName } from "@skilled-people/shared"
import { onCallSettled } from "@/lib/api/client"
import type { ReadRoute, WriteRoute } from "@/lib/api/routes"
import { STALE_AFTER, type EventKind } from "./stale"

function answersOf(routes: ReadRoute[]): QueryFilters {
  return {
    predicate: ({ queryKey }) => routes.some(name => name === queryKey[0]),
  }
}

function isWrite(name: RouteName): name is WriteRoute {
  return name in STALE_AFTER
}

function underWay(client: QueryClient, filters: QueryFilters): Query[] {
  return client.getQueryCache().findAll({ ...filters, fetchStatus: "fetching" })
}

/** Refetches after news. A fetch already under way may be too old to hold it. */
export async function invalidateAfterFetch(
  client: QueryClient,
  filters: QueryFilters
): Promise<void> {
  await Promise.allSettled(
    underWay(client, filters).flatMap(query => query.promise ?? [])
  )
  await client.invalidateQueries(filters)
}

export function invalidateForEvent(
  client: QueryClient,
  kind: EventKind
): Promise<void> {
  return invalidateAfterFetch(client, answersOf(STALE_AFTER[kind]))
}

/** Invalidating restarts a refresh in view, but lets any other fetch finish and pass for fresh. */
function invalidateAtOnce(client: QueryClient, filters: QueryFilters): void {
  for (const query of underWay(client, filters)) {
    if (query.state.data === undefined || !query.isActive())
      void invalidateAfterFetch(client, {
        queryKey: query.queryKey,
        exact: true,
      })
  }
  void client.invalidateQueries(filters)
}

/** A failed write counts too, since only its answer may have been lost. Returns how to stop. */
export function invalidateOnWrites(client: QueryClient): () => void {
  return onCallSettled(name => {
    if (isWrite(name)) invalidateAtOnce(client, answersOf(STALE_AFTER[name]))
  })
}
