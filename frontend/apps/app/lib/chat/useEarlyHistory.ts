import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { historyOptions } from "./history"

/** A link names only the meeting, so its messages are asked for by that id, beside it. */
export function useEarlyHistory(
  meetingId: string,
  threadId: string | undefined
): void {
  const client = useQueryClient()
  const { data: early } = useInfiniteQuery({
    ...historyOptions(meetingId),
    enabled: threadId === undefined,
    gcTime: 0,
  })

  useEffect(() => {
    if (!threadId || !early) return
    const { queryKey } = historyOptions(threadId)
    if (!client.getQueryData(queryKey)) client.setQueryData(queryKey, early)
  }, [client, threadId, early])
}
