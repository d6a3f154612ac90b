import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { MailLinkScreen } from "@/components/auth/MailLinkScreen"
import { call } from "@/lib/api/client"
import { hasCode } from "@/lib/api/errors"
import { useWrite } from "@/lib/api/write"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { hasWaitingNotes } from "@/lib/notes/query"
import { useMe } from "@/lib/users/me"

type Params = { token?: string } | undefined

export function AddressLinkScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const token = route.params?.token ?? ""
  const { addresses } = useMe()
  const [before] = useState(addresses)
  const added = addresses.length > before.length

  /** An address is added to claim a note or to join a group; gives the screen for it. */
  async function confirm(): Promise<"MyNotes" | "Groups"> {
    await call("POST /me/addresses/confirm", { body: { token } }).catch(
      (error: unknown) => {
        // A try whose answer was lost has spent the link.
        if (!added || !hasCode(error, "bad_link")) throw error
      }
    )
    return (await hasWaitingNotes().catch(() => false)) ? "MyNotes" : "Groups"
  }

  const { run, ...progress } = useWrite(confirm, {
    tookEffect: () => added,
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
