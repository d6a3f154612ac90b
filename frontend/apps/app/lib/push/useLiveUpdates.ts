import { useQuery, useQueryClient } from "@tanstack/react-query"
import { useEffect, useEffectEvent } from "react"
import { useOnline } from "@/lib/api/connection"
import { invalidateForEvent } from "@/lib/cache/invalidate"
import { prefetchBoxes, useRefetchWhenDue } from "@/lib/meetings/query"
import { meOptions, useMe } from "@/lib/users/me"
import { localPush, type PushEvent } from "./localPush"

/** A request stops counting when its times pass, for which there is no event. */
const BADGE_RECHECK_MS = 60_000

/** Keeps the screen and the badge current, whatever the notification permission. */
export function useLiveUpdates(onEvent: (event: PushEvent) => void): void {
  const client = useQueryClient()
  const online = useOnline()
  useQuery({
    ...meOptions,
    refetchOnMount: false,
    refetchInterval: useMe().badge > 0 && BADGE_RECHECK_MS,
  })
  useRefetchWhenDue("incoming")
  useRefetchWhenDue("outgoing")

  const receive = useEffectEvent((event: PushEvent) => {
    void invalidateForEvent(client, event.kind).then(() => {
      // A chat would otherwise load both boxes for every line.
      if (event.kind !== "message" && event.kind !== "read")
        prefetchBoxes(client)
    })
    onEvent(event)
  })

  useEffect(() => localPush.onReceive(event => receive(event)), [])

  useEffect(() => {
    if (online) void Promise.allSettled([localPush.register()])
  }, [online])
}
