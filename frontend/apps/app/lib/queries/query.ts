import type {
  FeedItem,
  Offer,
  OfferInput,
  Query,
  QueryDetail,
  QueryInput,
} from "@skilled-people/shared"
import { post, route } from "@/lib/api/client"
import {
  listOptions,
  useDetail,
  useList,
  type Detail,
  type List,
} from "@/lib/cache/read"

export function useHelpQuery(id: string): Detail<QueryDetail> {
  return useDetail<QueryDetail, FeedItem>({
    key: ["query", id],
    url: route`/queries/${id}`,
    seed: {
      list: "feed",
      from: row =>
        row.type === "query" &&
        row.query.id === id && { ...row.query, offers: [] },
    },
  })
}

export function useOwnQueries(): List<Query> {
  return useList(listOptions<Query>("queries", "/queries"))
}

export function postQuery(query: QueryInput): Promise<Query> {
  return post("/queries", query)
}

export function closeQuery(id: string): Promise<Query> {
  return post(route`/queries/${id}/close`)
}

export function offerHelp(id: string, offer: OfferInput): Promise<Offer> {
  return post(route`/queries/${id}/offers`, offer)
}
