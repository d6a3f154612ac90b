import { useIsFocused } from "@react-navigation/native"
import {
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from "react"
import { View } from "react-native"
import { CrashGuard } from "@/components/states/CrashGuard"

/**
 * Keeps the stack from setting `display: none` on covered screens. Their lists
 * would find every row to be of no height, and draw them all.
 */
export const STACK_OPTIONS = { presentation: "transparentModal" } as const

/** Out of view, a screen keeps its layout, but is not painted and takes no focus. */
export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const inView = useIsFocused()

  // On every frame, Chromium would search the whole page for a caret left behind.
  useLayoutEffect(() => {
    if (inView) return () => getSelection()?.removeAllRanges()
  }, [inView])

  return (
    <View className={inView ? "flex-1" : "flex-1 [content-visibility:hidden]"}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  )
}
