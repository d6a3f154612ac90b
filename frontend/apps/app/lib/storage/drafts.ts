import type { SavedSession } from "@/lib/auth/state"
import { shelfOf } from "./shelf"

const DRAFTS_KEY = "drafts"
const MAX_DRAFTS = 25

// Held in memory too, oldest first, so that a form opens with its draft in place.
let drafts = new Map<string, object>()
let owner: SavedSession | null = null

export async function loadDrafts(session: SavedSession | null): Promise<void> {
  owner = session
  drafts = new Map()
  if (!session) return
  drafts = await shelfOf(session)
    .getItem(DRAFTS_KEY)
    .then(saved => new Map<string, object>(JSON.parse(saved ?? "[]")))
    .catch(() => drafts)
}

export function readDraft<Values extends object>(
  key: string
): Partial<Values> | undefined {
  return drafts.get(key)
}

export function hasDrafts(): boolean {
  return drafts.size > 0
}

/** Null discards the draft. */
export function writeDraft(key: string, values: object | null): void {
  drafts.delete(key)
  if (values) drafts.set(key, values)
  if (!owner) return
  const newest = JSON.stringify([...drafts].slice(-MAX_DRAFTS))
  // A full disk must not interrupt typing; the draft is still in memory.
  void Promise.allSettled([shelfOf(owner).setItem(DRAFTS_KEY, newest)])
}
