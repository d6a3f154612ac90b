import { QueryClient } from "@tanstack/react-query"
import { hasCode } from "@/lib/api/errors"

export function createQueryClient(): QueryClient {
  return new QueryClient({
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
