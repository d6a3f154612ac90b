import { useNavigation } from "@react-navigation/native"
import { LENGTHS, signUpSchema } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { AppText } from "@/components/base/AppText"
import { FormScreen } from "@/components/form/FormScreen"
import { ADDRESS_INPUT, TextField, VERBATIM } from "@/components/form/TextField"
import { requestMail } from "@/lib/auth/api"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"

type NewPasswordFormProps = {
  purpose: "signUp" | "forgot" | "change"
  email?: string
}

/** One mail confirms a new account, and sets a new password for an existing one. */
export function NewPasswordForm({
  purpose,
  email = "",
}: NewPasswordFormProps): ReactElement {
  const navigation = useNavigation()
  const form = useSchemaForm({
    schema: signUpSchema,
    defaults: { email, password: "" },
    send: credentials => requestMail({ kind: "confirm", ...credentials }),
    onDone: () => navigation.navigate("CheckMail"),
  })
  const isNew = purpose === "signUp"

  return (
    <FormScreen
      title={t(`passwordTitle.${purpose}`)}
      form={form}
      submitLabel={t(isNew ? "passwordTitle.signUp" : "form.sendLink")}
    >
      <AppText>{t(`passwordBody.${purpose}`)}</AppText>
      <TextField
        {...ADDRESS_INPUT}
        control={form.control}
        name="email"
        label={t("form.email")}
        autoComplete="email"
        readOnly={purpose === "change"}
        enterKeyHint="next"
        onSubmitEditing={() => form.fields.setFocus("password")}
      />
      <TextField
        {...VERBATIM}
        secureTextEntry
        control={form.control}
        name="password"
        label={t(isNew ? "signIn.password" : "signIn.newPassword")}
        hint={t("signIn.passwordHint", { min: LENGTHS.password.min })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  )
}
