import type {
  Page,
  RouteInput,
  RouteName,
  RouteResult,
} from "@skilled-people/shared"

export type ReadRoute = Extract<RouteName, `GET ${string}`>
export type WriteRoute = Exclude<RouteName, ReadRoute>

export type ListRoute = {
  [Name in ReadRoute]: RouteInput<Name> extends { query: { cursor?: string } }
    ? Name
    : never
}[ReadRoute]

export type DetailRoute = Exclude<ReadRoute, ListRoute>

export type ItemOf<Name extends ListRoute> =
  RouteResult<Name> extends Page<infer Item> ? Item : never
