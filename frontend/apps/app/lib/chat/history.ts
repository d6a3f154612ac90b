import type { Message } from "@skilled-people/shared"
import type { QueryClient } from "@tanstack/react-query"
import { invalidateAfterFetch } from "@/lib/cache/invalidate"
import { listOptions, type ListOptions } from "@/lib/cache/options"

export function historyOptions(threadId: string): ListOptions<Message> {
  return listOptions("GET /threads/:id/messages", {
    params: { id: threadId },
    query: { limit: 50 },
  })
}

export function refetchHistory(
  client: QueryClient,
  threadId: string
): Promise<void> {
  return invalidateAfterFetch(client, {
    queryKey: historyOptions(threadId).queryKey,
  })
}

/** Adds a message that directly follows the history; anything else is refetched. */
export function addMessage(
  client: QueryClient,
  threadId: string,
  message: Message
): void {
  const { queryKey } = historyOptions(threadId)
  const history = client.getQueryData(queryKey)
  const [newest, ...older] = history?.pages ?? []
  const lastSeq = newest?.items[0]?.seq ?? 0
  if (message.seq <= lastSeq) return

  const follows = history && newest && message.seq === lastSeq + 1
  if (follows) {
    client.setQueryData(queryKey, {
      ...history,
      pages: [{ ...newest, items: [message, ...newest.items] }, ...older],
    })
  }
  if (!follows || client.isFetching({ queryKey })) {
    void refetchHistory(client, threadId)
  }
}
