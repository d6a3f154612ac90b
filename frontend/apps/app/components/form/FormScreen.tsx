import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Footer } from "@/components/layout/Footer"
import { KeyboardScroll } from "@/components/layout/KeyboardScroll"
import { Screen } from "@/components/layout/Screen"
import { SubmitButton, type SubmitProps } from "./SubmitButton"

type FormScreenProps = SubmitProps & {
  title: string
  picture?: ReactNode
  action?: ReactNode
  children: ReactNode
}

/** Fields that scroll, over one button that stays above the keyboard. */
export function FormScreen({
  title,
  picture,
  action,
  children,
  ...submit
}: FormScreenProps): ReactElement {
  return (
    <Screen title={title} picture={picture} action={action} explainsOffline>
      <KeyboardScroll
        footer={
          <Footer>
            <SubmitButton {...submit} />
          </Footer>
        }
      >
        <View className="gap-4 p-4">{children}</View>
      </KeyboardScroll>
    </Screen>
  )
}
