import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { MailLinkScreen } from "@/components/auth/MailLinkScreen"
import { Button } from "@/components/base/Button"
import { call } from "@/lib/api/client"
import { hasCode } from "@/lib/api/errors"
import { useWrite } from "@/lib/api/write"
import { t } from "@/lib/i18n"
import { celebrateClaim } from "@/lib/notes/celebrate"

type Params = { token?: string } | undefined

export function InvitationLinkScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const token = route.params?.token ?? ""
  const { run, ...progress } = useWrite(
    () => call("POST /invitations/claim", { body: { token } }),
    {
      onDone(): void {
        celebrateClaim()
        navigation.reset({ routes: [{ name: "Tabs" }, { name: "MyNotes" }] })
      },
    }
  )
  return (
    <MailLinkScreen
      kind="invitation"
      token={token}
      form={{ submit: run, ...progress }}
    >
      {hasCode(progress.error, "forbidden") && (
        <Button
          label={t("address.title")}
          onPress={() => navigation.navigate("AddAddress")}
        />
      )}
    </MailLinkScreen>
  )
}
