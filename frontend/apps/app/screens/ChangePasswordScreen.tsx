import type { ReactElement } from "react"
import { NewPasswordForm } from "@/components/auth/NewPasswordForm"
import { useMe } from "@/lib/users/me"

export function ChangePasswordScreen(): ReactElement {
  return <NewPasswordForm purpose="change" email={useMe().email} />
}
