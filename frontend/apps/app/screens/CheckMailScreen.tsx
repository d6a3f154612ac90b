import { useNavigation } from "@react-navigation/native"
import { useAtomValue } from "jotai"
import type { ReactElement } from "react"
import * as z from "zod"
import { AppText, Caption } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { MailIcon } from "@/components/base/icons"
import { Notice } from "@/components/base/Notice"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField, VERBATIM } from "@/components/form/TextField"
import { useWrite } from "@/lib/api/write"
import { requestMail, useServerConfig } from "@/lib/auth/api"
import { showToast } from "@/lib/feedback/toast"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"
import { pastedLinkField } from "@/lib/links/mailLink"
import { awaitedMailAtom, currentSession } from "@/lib/session/state"

export function CheckMailScreen(): ReactElement {
  const navigation = useNavigation()
  const config = useServerConfig()
  const mail = useAtomValue(awaitedMailAtom)
  const resend = useWrite(requestMail, {
    onDone: () => showToast(t("checkMail.resent")),
  })
  const form = useSchemaForm({
    schema: z.object({
      link: pastedLinkField(mail?.kind ?? "sign-in", currentSession() !== null),
    }),
    defaults: { link: "" },
    send: async ({ link: { screen, token } }) =>
      navigation.navigate(screen, { token }),
  })

  return (
    <FormScreen
      title={t("checkMail.title")}
      form={form}
      submitLabel={t("checkMail.open")}
    >
      <AppText>
        {mail
          ? t("checkMail.sentTo", { email: mail.email })
          : t("checkMail.sent")}
      </AppText>
      {currentSession() === null && <Caption>{t("checkMail.noLink")}</Caption>}
      {config?.sends_mail === false && (
        <Notice
          title={t("checkMail.noMail")}
          body={t(config.stand_in ? "checkMail.demoLink" : "checkMail.outbox")}
        />
      )}
      <TextField
        {...VERBATIM}
        control={form.control}
        name="link"
        label={t("checkMail.paste")}
        inputMode="url"
        onSubmitEditing={form.submit}
      />
      {mail && (
        <Button
          writes
          icon={MailIcon}
          label={t("checkMail.resend")}
          busy={resend.busy}
          onPress={() => resend.run(mail)}
        />
      )}
      <ErrorMessage message={resend.error?.message} />
    </FormScreen>
  )
}
