import { StackActions, useNavigation } from "@react-navigation/native"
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
import { currentSession } from "@/lib/session/state"
import { OpenInApp } from "./OpenInApp"

type MailLinkScreenProps = {
  kind: LinkKind
  token: string
  form: Submission
  children?: ReactNode
}

/** Where a dead link leads. Another is offered only where one can be had. */
function useWayOn(kind: LinkKind): { label: string; go(): void } {
  const navigation = useNavigation()
  if (kind === "address") {
    return {
      label: t("link.askAgain"),
      go: () => navigation.dispatch(StackActions.replace("AddAddress")),
    }
  }
  return {
    label: t(currentSession() ? "nav.close" : "link.startAgain"),
    go: navigation.goBack,
  }
}

/** Mail scanners open links, so nothing is spent until Continue is pressed. */
export function MailLinkScreen({
  kind,
  token,
  form,
  children,
}: MailLinkScreenProps): ReactElement {
  const wayOn = useWayOn(kind)
  const dead = hasCode(form.error, "bad_link", "invalid")
  return (
    <Screen title={t(`linkTitle.${kind}`)}>
      <KeyboardScroll>
        <View className="gap-4 p-4">
          {!dead && (
            <>
              <AppText>{t(`linkBody.${kind}`)}</AppText>
              <OpenInApp path={`${kind}?token=${encodeURIComponent(token)}`} />
              {children}
            </>
          )}
          <ErrorMessage
            variant={dead ? "body" : "small"}
            message={form.error?.message}
          />
          <Button
            writes={!dead}
            variant={IS_PHONE_BROWSER && !dead ? "outline" : "filled"}
            label={dead ? wayOn.label : t("link.continue")}
            busy={form.busy}
            onPress={dead ? wayOn.go : form.submit}
          />
        </View>
      </KeyboardScroll>
    </Screen>
  )
}
