import { QueryCache, QueryClient } from "@tanstack/react-query"
import { hasCode } from "@/lib/api/errors"
import { limitSize } from "./limits"

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache()
  limitSize(queryCache)
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        // What is dropped from memory is dropped from the offline cache too.
        gcTime: Infinity,
        // The retry waits until the server is back.
        retry: (failures, error) =>
          failures < 2 && hasCode(error, "unreachable"),
      },
      // The default would queue a write made offline, and say nothing.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  })
}
