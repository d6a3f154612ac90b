import type { Group } from "@skilled-people/shared"
import { post, route } from "@/lib/api/client"
import { listOptions, useList, type List } from "@/lib/cache/read"
import { useLastResults } from "@/lib/cache/useLastResults"
import { useDebouncedSearch } from "@/lib/useDebouncedSearch"

export function useGroups(filter: {
  joined?: boolean
  text?: string
}): List<Group> {
  return useList({
    ...listOptions<Group>("groups", "/groups", {
      joined: filter.joined,
      q: useDebouncedSearch(filter.text ?? ""),
    }),
    placeholderData: useLastResults(),
  })
}

export function joinGroup(id: string, invite_code?: string): Promise<Group> {
  return post(route`/groups/${id}/join`, { invite_code })
}

export function leaveGroup(id: string): Promise<Group> {
  return post(route`/groups/${id}/leave`)
}
