import type { Group } from "@skilled-people/shared"
import { keepPreviousData } from "@tanstack/react-query"
import { listOptions } from "@/lib/cache/options"
import { useList, type List } from "@/lib/cache/read"
import { useDebouncedSearch } from "@/lib/useDebouncedSearch"

export function useGroups(filter: {
  joined?: boolean
  text?: string
}): List<Group> {
  return useList({
    ...listOptions("GET /groups", {
      query: {
        joined: filter.joined?.toString(),
        q: useDebouncedSearch(filter.text ?? ""),
      },
    }),
    placeholderData: keepPreviousData,
  })
}
