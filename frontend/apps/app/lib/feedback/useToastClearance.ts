import { useIsFocused } from "@react-navigation/native"
import { useSetAtom } from "jotai"
import { useEffect } from "react"
import { toastClearanceAtom } from "./toast"

/** Lifts toasts by the height of a control at the foot of the screen in view. */
export function useToastClearance(height: number): void {
  const inView = useIsFocused()
  const setClearance = useSetAtom(toastClearanceAtom)

  useEffect(() => {
    if (!inView) return
    setClearance(total => total + height)
    return () => setClearance(total => total - height)
  }, [inView, height, setClearance])
}
