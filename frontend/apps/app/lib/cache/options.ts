import type { Page, RouteInput, RouteResult } from "@skilled-people/shared"
import {
  infiniteQueryOptions,
  queryOptions,
  type DataTag,
  type UnusedSkipTokenInfiniteOptions,
  type UnusedSkipTokenOptions,
} from "@tanstack/react-query"
import { call } from "@/lib/api/client"
import type { DetailRoute, ItemOf, ListRoute } from "@/lib/api/routes"
import type { CacheKey, Pages } from "./keys"

export type DetailOptions<Data> = UnusedSkipTokenOptions<
  Data,
  Error,
  Data,
  CacheKey
> & { queryKey: DataTag<CacheKey, Data, Error> }

export type ListOptions<Item> = UnusedSkipTokenInfiniteOptions<
  Page<Item>,
  Error,
  Pages<Item>,
  CacheKey,
  string | undefined
> & { queryKey: DataTag<CacheKey, Pages<Item>, Error> }

export function detailOptions<Name extends DetailRoute>(
  name: Name,
  input: RouteInput<Name>
): DetailOptions<RouteResult<Name>> {
  const queryKey: CacheKey = [name, input]
  return queryOptions({ queryKey, queryFn: () => call(name, input) })
}

export function listOptions<Name extends ListRoute>(
  name: Name,
  input: RouteInput<Name> & { query: object }
): ListOptions<ItemOf<Name>> {
  const queryKey: CacheKey = [name, input]
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }): Promise<Page<ItemOf<Name>>> =>
      call<Name>(name, {
        ...input,
        query: { ...input.query, cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
  })
}
