import { useEffect, useState } from "react"

/** Puts `work` behind the next frame, so that it does not hold up a tap's paint. Returns how to cancel it. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)))
  return () => {
    cancelAnimationFrame(frame)
    clearTimeout(timer)
  }
}

/**
 * Follows `value` one frame late.
 * `useDeferredValue` would not do: FlashList breaks when a render of it is abandoned.
 */
export function useAfterPaint(value: boolean, initial = value): boolean {
  const [late, setLate] = useState(initial)

  useEffect(() => {
    if (late !== value) return afterPaint(() => setLate(value))
  }, [late, value])

  return late
}
