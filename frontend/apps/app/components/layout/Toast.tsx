import { useAtom, useAtomValue } from "jotai"
import { useEffect, type ReactElement } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/base/AppText"
import { toastAtom, toastClearanceAtom } from "@/lib/feedback/toast"
import { KeyboardFrame } from "./KeyboardFrame"

const SHOWN_FOR_MS = 4000
const TAB_BAR_HEIGHT = 61

/** Floats above the tabs, a footer and the keyboard, clear of what a screen says first. */
export function Toast(): ReactElement | null {
  const [toast, setToast] = useAtom(toastAtom)
  const clearance = Math.max(useAtomValue(toastClearanceAtom), TAB_BAR_HEIGHT)
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(setToast, SHOWN_FOR_MS, null)
    return () => clearTimeout(timer)
  }, [toast, setToast])

  if (!toast) return null
  return (
    <View
      // It has been announced already.
      aria-hidden
      className="absolute inset-0"
      style={{ pointerEvents: "none" }}
    >
      <KeyboardFrame>
        <View
          className="flex-1 items-center justify-end px-4 pb-3"
          style={{ marginBottom: bottom + clearance }}
        >
          <View className="max-w-full rounded-md border border-page bg-main px-3.5 py-2.5">
            <AppText variant="label" tone="main-ink">
              {toast.text}
            </AppText>
          </View>
        </View>
      </KeyboardFrame>
    </View>
  )
}
