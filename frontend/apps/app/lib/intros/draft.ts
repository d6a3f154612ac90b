import type { IntroInput } from "@skilled-people/shared"
import { moveDraft, readDraft } from "@/lib/session/drafts"

function draftKey(helperId: string): string {
  return `introduction ${helperId}`
}

/**
 * Gives the name of the draft begun on this helper's profile, or on none ("").
 * If the app closed while it named someone else, it moves to the latter.
 */
export function openIntroDraft(helperId: string): string {
  const key = draftKey(helperId)
  if (readDraft<IntroInput>(key)?.helper_id !== helperId)
    moveDraft(key, draftKey(""))
  return key
}
