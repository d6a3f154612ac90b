import { useEffect, useState } from "react"

/**
 * Follows `value` one frame late, so that what depends on it does not hold up a tap's paint.
 * `useDeferredValue` would not do: FlashList breaks when a render of it is abandoned.
 */
export function useAfterPaint(value: boolean, initial = value): boolean {
  const [late, setLate] = useState(initial)

  useEffect(() => {
    if (late === value) return
    const frame = requestAnimationFrame(() => setLate(value))
    return () => cancelAnimationFrame(frame)
  }, [late, value])

  return late
}
