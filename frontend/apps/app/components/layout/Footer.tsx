import { useState, type PropsWithChildren, type ReactElement } from "react"
import { View } from "react-native"
import { useToastClearance } from "@/lib/feedback/useToastClearance"

/** The controls at the foot of a screen. Toasts stay clear of it. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const [height, setHeight] = useState(0)
  useToastClearance(height)

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      className="gap-2 border-t border-line bg-page px-4 py-3"
    >
      {children}
    </View>
  )
}
