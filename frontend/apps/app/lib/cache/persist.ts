import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import { ROUTES } from "@skilled-people/shared"
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client"
import { isRefusal } from "@/lib/api/errors"
import type { SavedSession } from "@/lib/session/state"
import { storageOf } from "@/lib/session/storage"
import type { CacheKey } from "./keys"
import { firstPages } from "./limits"
import { cacheVersion } from "./version"

type SavedQuery = PersistedClient["clientState"]["queries"][number]

// With the drafts, this stays under 1 MB.
const MAX_BYTES = 700_000
const SAVE_DELAY_MS = 200
/** Saved first, in this order, when not everything fits. */
const ESSENTIAL: CacheKey[0][] = ["GET /me", "GET /feed", "GET /meetings"]

function rank({ queryKey }: SavedQuery): number {
  const index = ESSENTIAL.indexOf(queryKey[0])
  return index < 0 ? ESSENTIAL.length : index
}

/** A failed refresh is forgotten, and the data from before it is kept. */
function lastGood({ promise: _, ...query }: SavedQuery): SavedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: firstPages(query.state.data),
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  }
}

export function serializeWithinBudget(client: PersistedClient): string {
  const encoder = new TextEncoder()
  let room = MAX_BYTES
  const queries = client.clientState.queries
    .map(lastGood)
    .sort(
      (a, b) =>
        rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt
    )
    .filter(query => {
      const size = encoder.encode(JSON.stringify(query)).length
      if (size > room) return false
      room -= size
      return true
    })
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

/** A save starts inside the tap that changed the cache, whose paint goes first. */
async function serializeLater(client: PersistedClient): Promise<string> {
  await new Promise(resolve => setTimeout(resolve, SAVE_DELAY_MS))
  return serializeWithinBudget(client)
}

export function cacheOptionsFor(
  session: SavedSession | null
): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister: createAsyncStoragePersister({
      storage: session && storageOf(session),
      key: "cache",
      serialize: serializeLater,
    }),
    maxAge: Infinity,
    buster: cacheVersion(ROUTES),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] !== "device" &&
        state.data !== undefined &&
        !isRefusal(state.error),
    },
  }
}
