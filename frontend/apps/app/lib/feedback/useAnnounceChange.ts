import { useEffect, useRef } from "react"
import { announce } from "@/lib/platform/announce"

/** Speaks a text whenever it changes. iOS has no live regions to do that. */
export function useAnnounceChange(text: string, inView: boolean): void {
  const spoken = useRef(text)
  useEffect(() => {
    if (inView && text !== spoken.current) announce(text)
    spoken.current = text
  }, [text, inView])
}
