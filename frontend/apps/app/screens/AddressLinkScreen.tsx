import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { MailLinkScreen } from "@/components/auth/MailLinkScreen"
import { call } from "@/lib/api/client"
import { useWrite } from "@/lib/api/write"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { hasWaitingNotes } from "@/lib/notes/query"

type Params = { token?: string } | undefined

export function AddressLinkScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const token = route.params?.token ?? ""

  /** An address is added to claim a note or to join a group; gives the screen for it. */
  async function confirm(): Promise<"MyNotes" | "Groups"> {
    await call("POST /me/addresses/confirm", { body: { token } })
    return (await hasWaitingNotes().catch(() => false)) ? "MyNotes" : "Groups"
  }

  const { run, ...progress } = useWrite(confirm, {
    onDone(name): void {
      showToast(t("address.confirmed"))
      navigation.reset({ routes: [{ name: "Tabs" }, { name }] })
    },
  })
  return (
    <MailLinkScreen
      kind="address"
      token={token}
      form={{ submit: run, ...progress }}
    />
  )
}
