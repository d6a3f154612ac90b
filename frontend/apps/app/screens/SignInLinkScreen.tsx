import type { ReactElement } from "react"
import { MailLinkScreen } from "@/components/auth/MailLinkScreen"
import { useWrite } from "@/lib/api/write"
import { useSignInByLink } from "@/lib/auth/api"
import type { RouteProps } from "@/navigation/routes"

export function SignInLinkScreen({
  route,
}: RouteProps<"SignInLink">): ReactElement {
  const token = route.params?.token ?? ""
  const signInByLink = useSignInByLink()
  const { run, ...progress } = useWrite(() => signInByLink({ token }))
  return (
    <MailLinkScreen
      kind="sign-in"
      token={token}
      form={{ submit: run, ...progress }}
    />
  )
}
