import type { ReactElement } from "react"
import { ScrollView } from "react-native"
import type { KeyboardScrollProps } from "./KeyboardScroll"

export function KeyboardScroll({
  children,
  footer,
}: KeyboardScrollProps): ReactElement {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      {footer}
    </>
  )
}
