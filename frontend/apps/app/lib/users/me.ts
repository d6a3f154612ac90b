import type { Me } from "@skilled-people/shared"
import { useQueryClient } from "@tanstack/react-query"
import { atom } from "jotai"
import { createContext, use } from "react"
import { detailOptions } from "@/lib/cache/options"

export const meOptions = detailOptions("GET /me", {})

export const MeContext = createContext<Me | null>(null)

/** Keeps the setup form open after a lost answer, since it may have been edited since. */
export const settingUpAtom = atom(false)

export function useMe(): Me {
  const me = use(MeContext)
  if (!me) throw new Error("This screen needs a signed-in member.")
  return me
}

/** Shows the Me that a write returned, without waiting for a refetch. */
export function useCacheMe(): (me: Me) => void {
  const client = useQueryClient()
  return me => client.setQueryData(meOptions.queryKey, me)
}
