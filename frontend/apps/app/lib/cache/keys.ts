import type { Page } from "@skilled-people/shared"
import type { InfiniteData } from "@tanstack/react-query"
import type { ReadRoute } from "@/lib/api/routes"

/** A route and what it was asked. The route alone matches all of its answers. */
export type CacheKey = readonly [source: ReadRoute | "device", input?: unknown]

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: CacheKey
  }
}

export type Pages<Item> = InfiniteData<Page<Item>>
