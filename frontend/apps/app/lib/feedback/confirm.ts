import { atom } from "jotai"
import { store } from "@/lib/store"

type Confirmation = {
  title: string
  body: string
  yes: string
  no: string
  onYes(): void
}

export const confirmationAtom = atom<Confirmation | null>(null)

/** Asks before something that cannot be undone. */
export function askToConfirm(confirmation: Confirmation): void {
  store.set(confirmationAtom, confirmation)
}
