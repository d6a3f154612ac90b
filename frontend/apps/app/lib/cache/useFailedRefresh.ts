import {
  notifyManager,
  useQueryClient,
  type QueryFilters,
} from "@tanstack/react-query"
import { useSyncExternalStore } from "react"
import { isRefusal } from "@/lib/api/errors"
import type { CacheKey } from "./keys"

/** Read behind every screen, or not from the server. */
const BACKGROUND: CacheKey[0][] = ["GET /me", "GET /config", "device"]

const FAILED: QueryFilters = {
  predicate: query =>
    query.state.status === "error" &&
    query.state.data !== undefined &&
    !query.state.fetchMeta?.fetchMore &&
    !isRefusal(query.state.error) &&
    !BACKGROUND.includes(query.queryKey[0]) &&
    query.isActive(),
}

type FailedRefresh = { retry(): void; busy: boolean }

/** Null unless the screen in view shows something that could not be refreshed. */
export function useFailedRefresh(): FailedRefresh | null {
  const client = useQueryClient()
  const cache = client.getQueryCache()
  const status = useSyncExternalStore(
    notify => cache.subscribe(notifyManager.batchCalls(notify)),
    () => cache.findAll(FAILED)[0]?.state.fetchStatus
  )
  if (!status) return null
  return {
    retry: () => void client.refetchQueries(FAILED),
    busy: status === "fetching",
  }
}
