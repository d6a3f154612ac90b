import { clsx } from "clsx"
import { memo, type ReactElement } from "react"
import { View } from "react-native"
import { Caption } from "@/components/base/AppText"
import { LinkedText } from "@/components/base/LinkedText"
import { joinFacts, t } from "@/lib/i18n"
import { formatClock, formatDay } from "@/lib/time/format"
import { useNow } from "@/lib/time/useNow"

/** After a pause this long, a message is headed by its time. */
const PAUSE_MS = 30 * 60_000

type TimeHeadingProps = { time: string }

function TimeHeading({ time }: TimeHeadingProps): ReactElement {
  const now = useNow()
  return (
    <Caption className="py-2 text-center">
      {joinFacts(formatDay(time, now), formatClock(time))}
    </Caption>
  )
}

type MessageBubbleProps = {
  text: string
  own: boolean
  sentAt: string
  previousAt: string | undefined
  otherName: string
}

export const MessageBubble = memo(function MessageBubble({
  text,
  own,
  sentAt,
  previousAt,
  otherName,
}: MessageBubbleProps): ReactElement {
  const afterPause =
    !previousAt || Date.parse(sentAt) - Date.parse(previousAt) > PAUSE_MS

  return (
    <View className="px-4 pb-2">
      {afterPause && <TimeHeading time={sentAt} />}
      <View
        role="group"
        aria-label={
          own ? t("chat.fromYou") : t("chat.from", { name: otherName })
        }
        className={clsx(
          "max-w-[80%] rounded-xl px-3 py-2",
          own ? "self-end bg-main" : "self-start bg-quiet"
        )}
      >
        <LinkedText text={text} tone={own ? "main-ink" : "ink"} />
      </View>
    </View>
  )
})
