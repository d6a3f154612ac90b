import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { Problem } from "@/components/base/Problem"
import { Words } from "@/components/base/Words"
import { KeyboardScroll } from "@/components/layout/KeyboardScroll"
import { Screen } from "@/components/layout/Screen"
import { hasCode } from "@/lib/api/errors"
import type { Submission } from "@/lib/forms/useSchemaForm"
import type { LinkKind } from "@/lib/links/mailLink"
import { IS_PHONE_BROWSER } from "@/lib/platform/browser"
import { t } from "@/lib/text"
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
  return (
    <Screen title={t(`linkTitle.${kind}`)}>
      <KeyboardScroll>
        <View className="gap-4 p-4">
          <Words>{t(`linkBody.${kind}`)}</Words>
          <OpenInApp path={`${kind}?token=${encodeURIComponent(token)}`} />
          {children}
          <Problem message={form.error?.message} />
          <Button
            writes
            variant={IS_PHONE_BROWSER ? "outline" : "filled"}
            label={t("link.continue")}
            busy={form.busy}
            onPress={form.submit}
          />
          {hasCode(form.error, "bad_link", "invalid") && (
            <Button label={t("link.startAgain")} onPress={navigation.goBack} />
          )}
        </View>
      </KeyboardScroll>
    </Screen>
  )
}
