import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { NewPasswordForm } from "@/components/auth/NewPasswordForm"

type Params = { email?: string } | undefined

export function SignUpScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  return <NewPasswordForm purpose="signUp" email={route.params?.email} />
}
