import { useQuery, useQueryClient } from "@tanstack/react-query"
import { useEffect, useEffectEvent } from "react"
import { useOnline } from "@/lib/api/connection"
import { invalidateAfterFetch } from "@/lib/cache/invalidate"
import { prefetchBoxes } from "@/lib/meetings/query"
import { meOptions, useMe } from "@/lib/users/me"
import { localPush, type PushEvent } from "./localPush"

/** A request stops counting when its times pass, for which there is no event. */
const BADGE_RECHECK_MS = 60_000

const MEETING_QUERIES = ["me", "meeting", "meetings"]

/** The cached queries that each event puts out of date. */
const OUTDATED: Record<PushEvent["kind"], unknown[]> = {
  connected: [...MEETING_QUERIES, "intros", "query", "notes"],
  request: [...MEETING_QUERIES, "intros", "query"],
  meeting: [...MEETING_QUERIES, "intros"],
  message: MEETING_QUERIES,
  read: MEETING_QUERIES,
  intro: [...MEETING_QUERIES, "intros"],
  note: [...MEETING_QUERIES, "notes", "user", "feed"],
  offer: ["query", "queries", "feed"],
}

/** Keeps the screen and the badge current, whatever the notification permission. */
export function useLiveUpdates(onEvent: (event: PushEvent) => void): void {
  const client = useQueryClient()
  const online = useOnline()
  useQuery({
    ...meOptions,
    refetchOnMount: false,
    refetchInterval: useMe().badge > 0 && BADGE_RECHECK_MS,
  })

  const receive = useEffectEvent((event: PushEvent) => {
    void invalidateAfterFetch(client, {
      predicate: ({ queryKey }) => OUTDATED[event.kind].includes(queryKey[0]),
    }).then(() => {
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
