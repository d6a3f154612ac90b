import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { introInputSchema, LENGTHS } from "@skilled-people/shared"
import { useEffect, useState, type ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { ConnectionField } from "@/components/intros/ConnectionField"
import { call } from "@/lib/api/client"
import { useCreateForm } from "@/lib/forms/useCreateForm"
import { useLeaveGuard } from "@/lib/forms/useLeaveGuard"
import { t } from "@/lib/i18n"
import { openIntroDraft } from "@/lib/intros/draft"
import { writeDraft } from "@/lib/session/drafts"
import { shortName } from "@/lib/users/names"

type Params = { helperId?: string } | undefined

export function IntroduceScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const helperId = route.params?.helperId ?? ""
  const [draft] = useState(() => openIntroDraft(helperId))
  const [sent, setSent] = useState(false)
  const form = useCreateForm({
    schema: introInputSchema,
    defaults: { receiver_id: "", helper_id: helperId, message: "" },
    draft,
    send: (intro, id) => call("POST /intros", { body: { ...intro, id } }),
    fromReceipt: ({ intro }) =>
      intro && {
        made: intro,
        stored: {
          receiver_id: intro.receiver.id,
          helper_id: intro.helper.id,
          message: intro.message,
        },
        title: t("arrived.intro", {
          receiver: shortName(intro.receiver),
          helper: shortName(intro.helper),
        }),
      },
    distinctBy: ["receiver_id", "helper_id"],
    onDone: () => setSent(true),
  })
  const { control } = form
  const [receiver, helper] = useWatch({
    control,
    name: ["receiver_id", "helper_id"],
  })

  const strayed = helperId !== "" && helper !== helperId
  useLeaveGuard(strayed && !sent && t("intro.notKept"), () =>
    writeDraft(draft, null)
  )

  useEffect(() => {
    if (!sent) return
    navigation.navigate(
      "Tabs",
      { screen: "Meetings", params: { segment: "introductions" } },
      { pop: true }
    )
  }, [sent, navigation])

  return (
    <FormScreen
      title={t("intro.title")}
      form={form}
      submitLabel={t("intro.send")}
      blockedBy={receiver && helper ? undefined : t("intro.pickBoth")}
    >
      <ConnectionField
        control={control}
        name="receiver_id"
        except={helper}
        label={t("intro.receiver")}
        searchLabel={t("intro.findReceiver")}
      />
      <ConnectionField
        control={control}
        name="helper_id"
        except={receiver}
        label={t("intro.helper")}
        searchLabel={t("intro.findHelper")}
      />
      <TextField
        control={control}
        name="message"
        label={t("chat.message")}
        paragraph={LENGTHS.introMessage}
        hint={t("intro.hint")}
      />
    </FormScreen>
  )
}
