import type { ReactElement } from "react"
import { NewPasswordForm } from "@/components/auth/NewPasswordForm"
import type { RouteProps } from "@/navigation/routes"

export function SignUpScreen({ route }: RouteProps<"SignUp">): ReactElement {
  return <NewPasswordForm purpose="signUp" email={route.params?.email} />
}
