import { useNavigation } from "@react-navigation/native"
import { useAtomValue } from "jotai"
import type { ReactElement } from "react"
import * as z from "zod"
import { Button } from "@/components/base/Button"
import { MailIcon } from "@/components/base/icons"
import { Notice } from "@/components/base/Notice"
import { Problem } from "@/components/base/Problem"
import { Words } from "@/components/base/Words"
import { TextField, VERBATIM } from "@/components/form/TextField"
import { FormScreen } from "@/components/layout/FormScreen"
import { useWrite } from "@/lib/api/write"
import { requestMail, useServerConfig } from "@/lib/auth/api"
import { awaitedMailAtom, currentSession } from "@/lib/auth/state"
import { showToast } from "@/lib/feedback/toast"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { pastedLinkField } from "@/lib/links/mailLink"
import { t } from "@/lib/text"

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
      <Words>
        {mail
          ? t("checkMail.sentTo", { email: mail.email })
          : t("checkMail.sent")}
      </Words>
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
      <Problem message={resend.error?.message} />
    </FormScreen>
  )
}
