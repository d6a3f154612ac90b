import type { StaticScreenProps } from "@react-navigation/native"
import { signInSchema } from "@skilled-people/shared"
import { useAtomValue } from "jotai"
import { useState, type ReactElement } from "react"
import { MailLinkScreen } from "@/components/auth/MailLinkScreen"
import { TextField, VERBATIM } from "@/components/form/TextField"
import { ApiError, hasCode, isUnanswered } from "@/lib/api/errors"
import { useSignInByLink } from "@/lib/auth/api"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"
import { awaitedMailAtom } from "@/lib/session/state"

type Params = { token?: string } | undefined

const passwordSchema = signInSchema.pick({ password: true })

export function ConfirmLinkScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const token = route.params?.token ?? ""
  const signInByLink = useSignInByLink()
  const mail = useAtomValue(awaitedMailAtom)
  const [lostAnswer, setLostAnswer] = useState(false)

  function explain(error: unknown): never {
    if (isUnanswered(error)) setLostAnswer(true)
    throw lostAnswer && hasCode(error, "bad_link")
      ? new ApiError("bad_link", t("link.spentByLostTry"))
      : error
  }

  const form = useSchemaForm({
    schema: passwordSchema,
    defaults: { password: mail?.kind === "confirm" ? mail.password : "" },
    send: ({ password }) => signInByLink({ token, password }).catch(explain),
  })

  return (
    <MailLinkScreen kind="confirm" token={token} form={form}>
      <TextField
        {...VERBATIM}
        secureTextEntry
        control={form.control}
        name="password"
        label={t("signIn.password")}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </MailLinkScreen>
  )
}
