import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { MailLinkScreen } from "@/components/auth/MailLinkScreen"
import { useWrite } from "@/lib/api/write"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/text"
import { confirmAddress } from "@/lib/users/me"
import type { RouteProps } from "@/navigation/routes"

export function AddressLinkScreen({
  route,
}: RouteProps<"AddressLink">): ReactElement {
  const navigation = useNavigation()
  const token = route.params?.token ?? ""
  const { run, ...progress } = useWrite(() => confirmAddress(token), {
    onDone(): void {
      showToast(t("address.confirmed"))
      navigation.reset({ routes: [{ name: "Tabs" }, { name: "Groups" }] })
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
