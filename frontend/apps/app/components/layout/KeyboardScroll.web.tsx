import { useRef, type ReactElement } from "react"
import { ScrollView } from "react-native"
import type { KeyboardScrollProps } from "./KeyboardScroll"
import { Revealing } from "./Revealing"

export function KeyboardScroll({
  children,
  footer,
}: KeyboardScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null)
  return (
    <>
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
        <Revealing scroll={scroll}>{children}</Revealing>
      </ScrollView>
      {footer}
    </>
  )
}
