import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { MailLinkScreen } from "@/components/auth/MailLinkScreen"
import { Button } from "@/components/base/Button"
import { hasCode } from "@/lib/api/errors"
import { useWrite } from "@/lib/api/write"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { celebrateClaim } from "@/lib/notes/celebrate"
import { claimByLink } from "@/lib/notes/query"

type Params = { token?: string } | undefined

export function InvitationLinkScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const token = route.params?.token ?? ""
  const { run, ...progress } = useWrite(() => claimByLink(token), {
    onDone(wasWaiting): void {
      if (wasWaiting) celebrateClaim()
      else showToast(t("claim.already"))
      navigation.reset({ routes: [{ name: "Tabs" }, { name: "MyNotes" }] })
    },
  })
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
