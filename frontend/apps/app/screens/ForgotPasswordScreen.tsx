import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { NewPasswordForm } from "@/components/auth/NewPasswordForm"

type Params = { email?: string } | undefined

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  return <NewPasswordForm purpose="forgot" email={route.params?.email} />
}
