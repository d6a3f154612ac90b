import type { Message } from "@skilled-people/shared"
import { clsx } from "clsx"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption } from "@/components/base/AppText"
import { LinkedText } from "@/components/base/LinkedText"
import { joinFacts, t } from "@/lib/i18n"
import { formatClock, formatDay } from "@/lib/time/format"
import { useNow } from "@/lib/time/useNow"
import { useMe } from "@/lib/users/me"

/** After a pause this long, a message is headed by its time. */
const PAUSE_MS = 30 * 60_000

type MessageBubbleProps = {
  message: Message
  previous: Message | undefined
  otherName: string
}

export function MessageBubble({
  message: { sender_id, sent_at, text },
  previous,
  otherName,
}: MessageBubbleProps): ReactElement {
  const now = useNow()
  const own = useMe().id === sender_id
  const afterPause =
    !previous || Date.parse(sent_at) - Date.parse(previous.sent_at) > PAUSE_MS

  return (
    <View className="px-4 pb-2">
      {afterPause && (
        <Caption className="py-2 text-center">
          {joinFacts(formatDay(sent_at, now), formatClock(sent_at))}
        </Caption>
      )}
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
}
