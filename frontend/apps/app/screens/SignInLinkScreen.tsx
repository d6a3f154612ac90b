import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { MailLinkScreen } from "@/components/auth/MailLinkScreen"
import { useWrite } from "@/lib/api/write"
import { useSignInByLink } from "@/lib/auth/api"

type Params = { token?: string } | undefined

export function SignInLinkScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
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
