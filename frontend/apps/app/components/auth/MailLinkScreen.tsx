import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { KeyboardScroll } from "@/components/layout/KeyboardScroll"
import { Screen } from "@/components/layout/Screen"
import { hasCode } from "@/lib/api/errors"
import type { Submission } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"
import type { LinkKind } from "@/lib/links/mailLink"
import { IS_PHONE_BROWSER } from "@/lib/platform/browser"
import { OpenInApp } from "./OpenInApp"

type MailLinkScreenProps = {
  kind: LinkKind
  token: string
  form: Submission
  children?: ReactNode
}

/** Mail scanners open links, so nothing is spent until Continue is pressed. */
export function MailLinkScreen({
  kind,
  token,
  form,
  children,
}: MailLinkScreenProps): ReactElement {
  const navigation = useNavigation()
  const dead = hasCode(form.error, "bad_link", "invalid")
  return (
    <Screen title={t(`linkTitle.${kind}`)}>
      <KeyboardScroll>
        <View className="gap-4 p-4">
          <AppText>{t(`linkBody.${kind}`)}</AppText>
          {!dead && (
            <OpenInApp path={`${kind}?token=${encodeURIComponent(token)}`} />
          )}
          {!dead && children}
          <ErrorMessage message={form.error?.message} />
          <Button
            writes={!dead}
            variant={IS_PHONE_BROWSER && !dead ? "outline" : "filled"}
            label={t(dead ? "link.startAgain" : "link.continue")}
            busy={form.busy}
            onPress={dead ? navigation.goBack : form.submit}
          />
        </View>
      </KeyboardScroll>
    </Screen>
  )
}
