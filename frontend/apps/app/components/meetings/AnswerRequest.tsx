import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import type { Write } from "@/lib/api/write"
import { askToConfirm } from "@/lib/feedback/confirm"
import { t } from "@/lib/i18n"
import type { ActionRequest } from "@/lib/meetings/api"

type AnswerRequestProps = {
  otherName: string
  canAccept: boolean
  time: string | undefined
  write: Write<ActionRequest>
  onMissingTime(): void
}

/** The helper's two buttons. */
export function AnswerRequest({
  otherName,
  canAccept,
  time,
  write,
  onMissingTime,
}: AnswerRequestProps): ReactElement {
  const [triedWithout, setTriedWithout] = useState(false)

  function accept(): void {
    setTriedWithout(!time)
    if (time) write.run({ action: "accept", time })
    else onMissingTime()
  }

  function askToDecline(): void {
    askToConfirm({
      title: t("thread.declineTitle"),
      body: t("thread.declineBody", { name: otherName }),
      yes: t("thread.declineYes"),
      no: t("thread.notNow"),
      onYes: () => write.run({ action: "decline" }),
    })
  }

  return (
    <View className="gap-2 px-4">
      <ErrorMessage
        message={triedWithout && !time ? t("thread.pickTime") : null}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          writes
          className="grow"
          label={t("thread.decline")}
          onPress={askToDecline}
        />
        {canAccept && (
          <Button
            writes
            className="grow-[12]"
            variant="filled"
            label={t("thread.accept")}
            busy={write.busy}
            onPress={accept}
          />
        )}
      </View>
    </View>
  )
}
