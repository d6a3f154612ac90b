import type { Query, QueryDetail } from "@skilled-people/shared"
import { detailOptions, listOptions } from "@/lib/cache/options"
import { useDetail, useList, type Detail, type List } from "@/lib/cache/read"

export function useHelpQuery(id: string): Detail<QueryDetail> {
  return useDetail(detailOptions("GET /queries/:id", { params: { id } }), {
    list: "GET /feed",
    from: (row, whole) =>
      row.type === "query" &&
      row.query.id === id && { offers: [], ...whole, ...row.query },
  })
}

export function useOwnQueries(): List<Query> {
  return useList(listOptions("GET /queries", { query: {} }))
}
