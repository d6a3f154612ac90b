import { useSyncExternalStore } from "react"

const LOW_TOUCH_SCREEN = matchMedia("(pointer: coarse) and (max-height: 520px)")

function subscribe(notify: () => void): () => void {
  LOW_TOUCH_SCREEN.addEventListener("change", notify)
  document.addEventListener("focusout", notify)
  return () => {
    LOW_TOUCH_SCREEN.removeEventListener("change", notify)
    document.removeEventListener("focusout", notify)
  }
}

/** A browser does not tell of its keyboard, but the page shrinks around a field. */
export function useKeyboardShown(): boolean {
  return useSyncExternalStore(
    subscribe,
    () =>
      LOW_TOUCH_SCREEN.matches &&
      document.activeElement instanceof HTMLTextAreaElement
  )
}
