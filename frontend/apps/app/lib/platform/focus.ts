import type { RefObject } from "react"
import type { View } from "react-native"

/** A phone's navigator moves the screen reader's focus by itself. */
export function useFocusHome(
  _inView: boolean,
  _step?: string
): RefObject<View | null> | undefined {
  return undefined
}
