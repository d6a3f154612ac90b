import type { StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { KeyboardScroll } from "@/components/layout/KeyboardScroll"
import { Screen } from "@/components/layout/Screen"
import { call } from "@/lib/api/client"
import { useWrite } from "@/lib/api/write"
import { t } from "@/lib/i18n"

type Params = { token?: string } | undefined

/** Mail scanners open links, so nothing changes until the button is pressed. */
export function UnsubscribeScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const token = route.params?.token ?? ""
  const [isDone, setDone] = useState(false)
  const { run, busy, error } = useWrite(
    () => call("POST /app/unsubscribe", { query: { token } }),
    {
      onDone: () => setDone(true),
    }
  )

  return (
    <Screen title={t("unsubscribe.title")}>
      <KeyboardScroll>
        <View className="gap-4 p-4">
          <AppText aria-live="polite">
            {t(isDone ? "unsubscribe.done" : "unsubscribe.ask")}
          </AppText>
          <AppText tone="quiet-ink">{t("unsubscribe.hint")}</AppText>
          <ErrorMessage message={error?.message} />
          {!isDone && (
            <Button
              writes
              variant="filled"
              label={t("unsubscribe.confirm")}
              busy={busy}
              onPress={() => run()}
            />
          )}
        </View>
      </KeyboardScroll>
    </Screen>
  )
}
