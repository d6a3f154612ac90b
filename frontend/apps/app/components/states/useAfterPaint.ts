import { useEffect, useState } from "react"
import { afterPaint } from "@/lib/platform/afterPaint"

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
