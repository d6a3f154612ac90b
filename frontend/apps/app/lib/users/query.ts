import type { Person, Profile } from "@skilled-people/shared"
import { route } from "@/lib/api/client"
import {
  listOptions,
  useDetail,
  useList,
  type Detail,
  type List,
} from "@/lib/cache/read"
import { useLastResults } from "@/lib/cache/useLastResults"
import { useDebouncedSearch } from "@/lib/useDebouncedSearch"

export type SearchFilters = {
  q: string
  skill: string
  group: string
  city: string
}

export function useProfile(id: string): Detail<Profile> {
  return useDetail({
    key: ["user", id],
    url: route`/users/${id}`,
    seed: { list: "search", from: (row: Profile) => row.id === id && row },
  })
}

export function useSearch(filters: SearchFilters): List<Profile> {
  return useList({
    ...listOptions<Profile>("search", "/search", {
      q: useDebouncedSearch(filters.q),
      skill: useDebouncedSearch(filters.skill),
      city: useDebouncedSearch(filters.city),
      group: filters.group || undefined,
    }),
    placeholderData: useLastResults(),
  })
}

export function useConnections(text: string): List<Person> {
  return useList({
    ...listOptions<Person>("connections", "/connections", {
      q: useDebouncedSearch(text),
      limit: 6,
    }),
    placeholderData: useLastResults(),
  })
}

export function sharedGroupName({ groups }: Profile): string | undefined {
  return groups.find(group => group.shared)?.name
}
