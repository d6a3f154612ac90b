import { useIsFocused } from "@react-navigation/native"
import { useSetAtom } from "jotai"
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react"
import { View } from "react-native"
import { footerHeightAtom } from "@/lib/feedback/toast"

/** The controls at the foot of a screen. Toasts stay clear of it. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const inView = useIsFocused()
  const [height, setHeight] = useState(0)
  const reserve = useSetAtom(footerHeightAtom)

  useEffect(() => {
    if (!inView) return
    reserve(height)
    return () => reserve(0)
  }, [inView, height, reserve])

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      className="gap-2 border-t border-line bg-page px-4 py-3"
    >
      {children}
    </View>
  )
}
