import type { PropsWithChildren, ReactElement } from "react"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

/** Shrinks its content to the space above the keyboard. */
export function KeyboardFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  )
}
