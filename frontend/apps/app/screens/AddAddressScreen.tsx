import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { addressInputSchema } from "@skilled-people/shared"
import { toASCII } from "punycode.js"
import type { ReactElement } from "react"
import { AppText } from "@/components/base/AppText"
import { FormScreen } from "@/components/form/FormScreen"
import { ADDRESS_INPUT, TextField } from "@/components/form/TextField"
import { requestMail } from "@/lib/auth/api"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"

type Params = { domain?: string } | undefined

export function AddAddressScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const domain = route.params?.domain
  const hint = domain && t("address.onDomain", { domain })
  const form = useSchemaForm({
    schema: addressInputSchema.refine(
      ({ email }) => !domain || toASCII(email).endsWith(`@${toASCII(domain)}`),
      { path: ["email"], error: hint }
    ),
    defaults: { email: "" },
    send: ({ email }) => requestMail({ kind: "address", email }),
    onDone: () => navigation.navigate("CheckMail"),
  })

  return (
    <FormScreen
      title={t("address.title")}
      form={form}
      submitLabel={t("form.sendLink")}
    >
      <AppText>{t("address.why")}</AppText>
      <TextField
        {...ADDRESS_INPUT}
        control={form.control}
        name="email"
        label={t("form.email")}
        hint={hint}
        autoComplete="email"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  )
}
