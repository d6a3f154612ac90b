import { useEffect, useRef, type RefObject } from "react"
import { afterPaint } from "./afterPaint"

function isShown(element: Element | null): element is HTMLElement {
  return (
    element !== null && element !== document.body && element.checkVisibility()
  )
}

/**
 * Takes in a focus that has lost its control, when the region comes into view or
 * `step` changes. It goes to where it last was in the region, or else to its heading.
 */
export function useFocusHome(
  inView: boolean,
  step?: string
): RefObject<HTMLElement | null> {
  const region = useRef<HTMLElement>(null)
  const last = useRef<Element>(null)

  useEffect(() => {
    const element = region.current
    if (!inView || !element) return
    const remember = (): void => void (last.current = document.activeElement)
    element.addEventListener("focusin", remember)

    // By then the navigator has shown this screen and hidden the last.
    const cancel = afterPaint(() => {
      if (isShown(document.activeElement)) return
      const heading = element.querySelector<HTMLElement>("[role=heading]")
      heading?.setAttribute("tabindex", "-1")
      const home = isShown(last.current) ? last.current : heading
      home?.focus({ preventScroll: true })
    })
    return () => {
      element.removeEventListener("focusin", remember)
      cancel()
    }
  }, [inView, step])

  return region
}
