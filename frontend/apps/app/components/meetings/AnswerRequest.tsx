import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { Problem } from "@/components/base/Problem"
import type { Write } from "@/lib/api/write"
import { ask } from "@/lib/feedback/question"
import type { Move } from "@/lib/meetings/api"
import { t } from "@/lib/text"

type AnswerRequestProps = {
  otherName: string
  canAccept: boolean
  time: string | undefined
  move: Write<Move>
  onMissingTime(): void
}

/** The helper's two buttons. */
export function AnswerRequest({
  otherName,
  canAccept,
  time,
  move,
  onMissingTime,
}: AnswerRequestProps): ReactElement {
  const [triedWithout, setTriedWithout] = useState(false)

  function accept(): void {
    setTriedWithout(!time)
    if (time) move.run({ action: "accept", time })
    else onMissingTime()
  }

  function askToDecline(): void {
    ask({
      title: t("thread.declineTitle"),
      body: t("thread.declineBody", { name: otherName }),
      yes: t("thread.declineYes"),
      no: t("thread.notNow"),
      onYes: () => move.run({ action: "decline" }),
    })
  }

  return (
    <View className="gap-2 px-4">
      <Problem message={triedWithout && !time ? t("thread.pickTime") : null} />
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
            busy={move.busy}
            onPress={accept}
          />
        )}
      </View>
    </View>
  )
}
