import type { SavedSession } from "./state"
import { storageOf } from "./storage"

// One entry each, so that two browser tabs do not overwrite each other's.
const FOLDER = "drafts/"
const MAX_DRAFTS = 25

/** The id under which a draft was sent with no answer, and what it held each time. */
type Sending = { sentAs: string; tries: object[] }

type Draft = { values: object; editedAt: number } & Partial<Sending>

// Held in memory too, oldest first, so that a form opens with its draft in place.
let drafts = new Map<string, Draft>()
let owner: SavedSession | null = null

async function readSaved(session: SavedSession): Promise<[string, Draft][]> {
  const saved = await storageOf(session).readFolder(FOLDER)
  return saved
    .map(([key, text]): [string, Draft] => [key, JSON.parse(text)])
    .sort(([, a], [, b]) => a.editedAt - b.editedAt)
}

function save(key: string, draft: Draft | null): void {
  if (draft) drafts.set(key, draft)
  else drafts.delete(key)
  if (!owner) return
  const storage = storageOf(owner)
  // A full disk must not interrupt typing; the draft is still in memory.
  void Promise.allSettled([
    draft
      ? storage.setItem(FOLDER + key, JSON.stringify(draft))
      : storage.removeItem(FOLDER + key),
  ])
}

export async function loadDrafts(session: SavedSession | null): Promise<void> {
  owner = session
  drafts = new Map()
  if (session) drafts = new Map(await readSaved(session).catch(() => []))
}

/** Hands the drafts to the same member's new session. */
export function carryDraftsTo(session: SavedSession): void {
  owner = session
  drafts.forEach((draft, key) => save(key, draft))
}

export function readDraft<Values extends object>(
  key: string
): Partial<Values> | undefined {
  return drafts.get(key)?.values
}

export function readSending(key: string): Sending | undefined {
  const draft = drafts.get(key)
  if (!draft?.sentAs) return undefined
  return { sentAs: draft.sentAs, tries: draft.tries ?? [draft.values] }
}

export function hasDrafts(): boolean {
  return drafts.size > 0
}

/** Null discards the draft. */
export function writeDraft(
  key: string,
  values: object | null,
  sending?: Sending
): void {
  drafts.delete(key)
  save(key, values && { values, editedAt: Date.now(), ...sending })
  for (const old of [...drafts.keys()].slice(0, -MAX_DRAFTS)) save(old, null)
}

/** Leaves a draft that is already there alone. */
export function moveDraft(from: string, to: string): void {
  const values = readDraft(from)
  if (!values || drafts.has(to)) return
  writeDraft(to, values, readSending(from))
  writeDraft(from, null)
}
