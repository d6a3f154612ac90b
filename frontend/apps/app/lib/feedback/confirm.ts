import { atom } from "jotai"
import { store } from "@/lib/store"

type Confirmation = {
  title: string
  body: string
  yes: string
  no: string
  onYes(): void
  /** Dismissing the question counts as no. */
  onNo?(): void
}

export const confirmationAtom = atom<Confirmation | null>(null)

/** Asks before something that cannot be undone. */
export function askToConfirm(confirmation: Confirmation): void {
  store.set(confirmationAtom, confirmation)
}

/** For a question in the middle of a task. */
export function isConfirmed(
  question: Omit<Confirmation, "onYes" | "onNo">
): Promise<boolean> {
  return new Promise(answer =>
    askToConfirm({
      ...question,
      onYes: () => answer(true),
      onNo: () => answer(false),
    })
  )
}
