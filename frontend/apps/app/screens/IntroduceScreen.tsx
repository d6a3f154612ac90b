import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { introInputSchema, LENGTHS } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { ConnectionField } from "@/components/intros/ConnectionField"
import { call } from "@/lib/api/client"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"

type Params = { helperId?: string } | undefined

export function IntroduceScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const helperId = route.params?.helperId ?? ""
  const form = useSchemaForm({
    schema: introInputSchema,
    defaults: { receiver_id: "", helper_id: helperId, message: "" },
    draft: `introduction ${helperId}`,
    send: (intro, id) => call("POST /intros", { body: { ...intro, id } }),
    onDone: () =>
      navigation.navigate(
        "Tabs",
        { screen: "Meetings", params: { segment: "introductions" } },
        { pop: true }
      ),
  })
  const { control } = form
  const [receiver, helper] = useWatch({
    control,
    name: ["receiver_id", "helper_id"],
  })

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
