import {
  SKILLS_LISTED,
  type ConnectedMember,
  type Profile,
} from "@skilled-people/shared"
import { keepPreviousData } from "@tanstack/react-query"
import { detailOptions, listOptions } from "@/lib/cache/options"
import { useDetail, useList, type Detail, type List } from "@/lib/cache/read"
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
    from: (row, whole) =>
      row.id === id && { ...row, skills: (whole ?? row).skills },
  })
}

/** A profile that is known only from Search has its top skills alone. */
export function hasAllSkills({
  data,
  isPlaceholderData,
}: Detail<Profile>): boolean {
  if (!data) return false
  return !isPlaceholderData || data.skills.length < SKILLS_LISTED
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
    placeholderData: keepPreviousData,
  })
}

export function useConnections(text: string): List<ConnectedMember> {
  return useList({
    ...listOptions("GET /connections", {
      query: {
        q: useDebouncedSearch(text),
        limit: 6,
      },
    }),
    placeholderData: keepPreviousData,
  })
}

export function sharedGroupName({ groups }: Profile): string | undefined {
  return groups.find(group => group.shared)?.name
}
