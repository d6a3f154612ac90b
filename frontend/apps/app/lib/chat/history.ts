import type { Message } from "@skilled-people/shared"
import type { QueryClient } from "@tanstack/react-query"
import { route } from "@/lib/api/client"
import { listOptions, type Pages } from "@/lib/api/read"

export function historyOptions(
  threadId: string
): ReturnType<typeof listOptions<Message>> {
  return listOptions("messages", route`/threads/${threadId}/messages`, {
    limit: 50,
  })
}

/** Fetches what was missed. A fetch already under way may be too old to hold it. */
export async function fillGap(
  client: QueryClient,
  threadId: string
): Promise<void> {
  const { queryKey } = historyOptions(threadId)
  if (client.isFetching({ queryKey })) {
    await client.refetchQueries({ queryKey }, { cancelRefetch: false })
  }
  await client.invalidateQueries({ queryKey })
}

/** Adds a message that directly follows the history; anything else is refetched. */
export function addMessage(
  client: QueryClient,
  threadId: string,
  message: Message
): void {
  const { queryKey } = historyOptions(threadId)
  const history = client.getQueryData<Pages<Message>>(queryKey)
  const [newest, ...older] = history?.pages ?? []
  const lastSeq = newest?.items[0]?.seq ?? 0
  if (message.seq <= lastSeq) return

  const follows = newest && message.seq === lastSeq + 1
  if (follows) {
    client.setQueryData(queryKey, {
      ...history,
      pages: [{ ...newest, items: [message, ...newest.items] }, ...older],
    })
  }
  if (!follows || client.isFetching({ queryKey })) {
    void fillGap(client, threadId)
  }
}
