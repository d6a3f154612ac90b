import { useRef, type ReactElement } from "react"
import { ScrollView } from "react-native"
import { ErrorScrollArea } from "./ErrorScrollArea"
import type { KeyboardScrollProps } from "./KeyboardScroll"

export function KeyboardScroll({
  children,
  footer,
}: KeyboardScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null)
  return (
    <>
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
        <ErrorScrollArea scroll={scroll}>{children}</ErrorScrollArea>
      </ScrollView>
      {footer}
    </>
  )
}
