import { useRef, useState, type ReactElement, type ReactNode } from "react"
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ErrorScrollArea } from "./ErrorScrollArea"

export type KeyboardScrollProps = { children: ReactNode; footer?: ReactNode }

/** Leaves room for a field's hint or error. */
const ROOM_UNDER_FIELD = 40
/** Without a footer, the button follows the field and needs room too. */
const ROOM_FOR_BUTTON = 72

/** Scrolls the focused field clear of the keyboard, and of the footer riding on it. */
export function KeyboardScroll({
  children,
  footer,
}: KeyboardScrollProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const scroll = useRef<KeyboardAwareScrollViewRef>(null)
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={
          ROOM_UNDER_FIELD + (footer ? footerHeight : ROOM_FOR_BUTTON)
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
      >
        <ErrorScrollArea scroll={scroll}>{children}</ErrorScrollArea>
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
