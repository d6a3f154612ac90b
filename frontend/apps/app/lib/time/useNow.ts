import { atom, useAtomValue } from "jotai"

const nowAtom = atom(Date.now())
nowAtom.onMount = set => {
  set(Date.now())
  const timer = setInterval(() => set(Date.now()), 30_000)
  return () => clearInterval(timer)
}

/** The time, to within half a minute. */
export function useNow(): number {
  return useAtomValue(nowAtom)
}
