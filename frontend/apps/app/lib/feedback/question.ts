import { atom } from "jotai"
import { store } from "@/lib/store"

type Question = {
  title: string
  body: string
  yes: string
  no: string
  onYes(): void
}

export const questionAtom = atom<Question | null>(null)

/** Asks before something that cannot be undone. */
export function ask(question: Question): void {
  store.set(questionAtom, question)
}
