import { useAtom } from "jotai"
import { useEffect, type ReactElement } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/base/AppText"
import { toastAtom } from "@/lib/feedback/toast"

const SHOWN_FOR_MS = 4000

export function Toast(): ReactElement | null {
  const [toast, setToast] = useAtom(toastAtom)
  const { top } = useSafeAreaInsets()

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
      className="absolute inset-x-4 mt-16 items-center"
      style={{ top, pointerEvents: "none" }}
    >
      <View className="max-w-full rounded-md bg-main px-3.5 py-2.5">
        <AppText variant="label" tone="main-ink">
          {toast.text}
        </AppText>
      </View>
    </View>
  )
}
