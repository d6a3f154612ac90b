import type { ReactElement } from "react"
import { NewPasswordForm } from "@/components/auth/NewPasswordForm"
import type { RouteProps } from "@/navigation/routes"

export function ForgotPasswordScreen({
  route,
}: RouteProps<"ForgotPassword">): ReactElement {
  return <NewPasswordForm purpose="forgot" email={route.params?.email} />
}
