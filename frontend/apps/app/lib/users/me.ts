import type { Me, Preferences, ProfileInput } from "@skilled-people/shared"
import { queryOptions, useQueryClient } from "@tanstack/react-query"
import { createContext, use } from "react"
import { get, post, send } from "@/lib/api/client"

export const meOptions = queryOptions({
  queryKey: ["me"],
  queryFn: () => get<Me>("/me"),
})

export const MeContext = createContext<Me | null>(null)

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

export function saveProfile(data: ProfileInput): Promise<Me> {
  return send({ method: "PUT", url: "/users/me", data })
}

export function savePreferences(data: Preferences): Promise<Me> {
  return send({ method: "PATCH", url: "/me", data })
}

export function savePhoto(data: ArrayBuffer): Promise<Me> {
  return send({
    method: "PUT",
    url: "/me/photo",
    data,
    headers: { "Content-Type": "application/octet-stream" },
    timeout: 60_000,
  })
}

export function removePhoto(): Promise<Me> {
  return send({ method: "DELETE", url: "/me/photo" })
}

export function confirmAddress(token: string): Promise<Me> {
  return post("/me/addresses/confirm", { token })
}
