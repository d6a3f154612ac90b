import type { Intro } from "@skilled-people/shared"
import { listOptions } from "@/lib/cache/options"
import { useList, type List } from "@/lib/cache/read"

export function useIntros(): List<Intro> {
  return useList(listOptions("GET /intros", { query: {} }))
}
