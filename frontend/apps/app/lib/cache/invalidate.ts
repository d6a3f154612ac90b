import type { QueryClient, QueryFilters } from "@tanstack/react-query"

/** Refetches after news. A fetch already under way may be too old to hold it. */
export async function invalidateAfterFetch(
  client: QueryClient,
  filters: QueryFilters
): Promise<void> {
  await client.refetchQueries(
    { ...filters, fetchStatus: "fetching" },
    { cancelRefetch: false }
  )
  await client.invalidateQueries(filters)
}
