import { atom } from "jotai"
import { announce } from "@/lib/platform/announce"
import { store } from "@/lib/store"

export const toastAtom = atom<{ text: string } | null>(null)

/** The height of the controls that a toast floats above. */
export const toastClearanceAtom = atom(0)

export function showToast(text: string): void {
  store.set(toastAtom, { text })
  announce(text)
}
