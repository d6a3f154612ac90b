import { useNavigation } from "@react-navigation/native"
import { LENGTHS, signUpSchema } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Words } from "@/components/base/Words"
import { ADDRESS_INPUT, TextField, VERBATIM } from "@/components/form/TextField"
import { FormScreen } from "@/components/layout/FormScreen"
import { requestMail } from "@/lib/auth/api"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/text"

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
      <Words>{t(`passwordBody.${purpose}`)}</Words>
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
