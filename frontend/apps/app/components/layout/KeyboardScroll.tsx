import { useState, type ReactElement, type ReactNode } from "react"
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

export type KeyboardScrollProps = { children: ReactNode; footer?: ReactNode }

/** Leaves room for a field's hint or error. */
const ROOM_UNDER_FIELD = 40

/** Scrolls the focused field clear of the keyboard, and of the footer riding on it. */
export function KeyboardScroll({
  children,
  footer,
}: KeyboardScrollProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  )
}
