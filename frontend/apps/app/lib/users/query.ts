import type { Person, Profile } from "@skilled-people/shared"
import { detailOptions, listOptions } from "@/lib/cache/options"
import { useDetail, useList, type Detail, type List } from "@/lib/cache/read"
import { useLastResults } from "@/lib/cache/useLastResults"
import { useDebouncedSearch } from "@/lib/useDebouncedSearch"

export type SearchFilters = {
  q: string
  skill: string
  group: string
  city: string
}

export function useProfile(id: string): Detail<Profile> {
  return useDetail(detailOptions("GET /users/:id", { params: { id } }), {
    list: "GET /search",
    from: row => row.id === id && row,
  })
}

export function useSearch(filters: SearchFilters): List<Profile> {
  return useList({
    ...listOptions("GET /search", {
      query: {
        q: useDebouncedSearch(filters.q),
        skill: useDebouncedSearch(filters.skill),
        city: useDebouncedSearch(filters.city),
        group: filters.group || undefined,
      },
    }),
    placeholderData: useLastResults(),
  })
}

export function useConnections(text: string): List<Person> {
  return useList({
    ...listOptions("GET /connections", {
      query: {
        q: useDebouncedSearch(text),
        limit: 6,
      },
    }),
    placeholderData: useLastResults(),
  })
}

export function sharedGroupName({ groups }: Profile): string | undefined {
  return groups.find(group => group.shared)?.name
}
