import { useEffect, useRef, useState, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { ChevronDownIcon } from "@/components/base/icons"
import { EmptyState } from "@/components/states/EmptyState"
import { LoadingState } from "@/components/states/LoadingState"
import { useAfterPaint } from "@/components/states/useAfterPaint"
import { useList } from "@/lib/cache/read"
import { historyOptions } from "@/lib/chat/history"
import { useToastClearance } from "@/lib/feedback/useToastClearance"
import { t } from "@/lib/i18n"
import { useMe } from "@/lib/users/me"
import { MessageBubble } from "./MessageBubble"
import { ThreadScroll } from "./ThreadScroll"
import { NEWEST_IN_VIEW, type ThreadScrollHandle } from "./threadScrollProps"

const NEW_MESSAGES_HEIGHT = 52

type MessageListProps = {
  threadId: string
  otherName: string
  /** The `seq` of the last message that has been in view; null until the thread shows. */
  seen: number | null
  onSeen(seq: number): void
}

export function MessageList({
  threadId,
  otherName,
  seen,
  onSeen,
}: MessageListProps): ReactElement {
  const me = useMe()
  const { items, error, refresh, loadMore } = useList(historyOptions(threadId))
  const isShown = useAfterPaint(true, false) && items !== undefined
  const scroll = useRef<ThreadScrollHandle>(null)
  const [atNewest, setAtNewest] = useState(true)
  const newest = items?.[0]?.seq ?? 0
  const unseen = items?.filter(({ seq }) => seq > (seen ?? newest)) ?? []
  const hasJustWritten = unseen.some(({ sender_id }) => sender_id === me.id)
  const hasNewBelow = !atNewest && unseen.length > 0 && !hasJustWritten
  useToastClearance(hasNewBelow ? NEW_MESSAGES_HEIGHT : 0)

  useEffect(() => {
    if (isShown && atNewest) onSeen(newest)
  }, [isShown, atNewest, newest, onSeen])

  useEffect(() => {
    if (hasJustWritten) scroll.current?.showNewest()
  }, [hasJustWritten])

  if (!isShown || items.length === 0) {
    return (
      <View className="flex-1 overflow-hidden">
        {items ? (
          items.length === 0 && <EmptyState text={t("chat.empty")} />
        ) : (
          <LoadingState rows={2} error={error} retry={refresh} />
        )}
      </View>
    )
  }

  return (
    <>
      <ThreadScroll
        ref={scroll}
        aria-label={t("chat.messages")}
        rows={items}
        drawRow={({ sender_id, sent_at, text }, index) => (
          <MessageBubble
            text={text}
            own={sender_id === me.id}
            sentAt={sent_at}
            previousAt={items[index + 1]?.sent_at}
            otherName={otherName}
          />
        )}
        onOldestReached={loadMore}
        scrollEventThrottle={16}
        // A browser counts the offset down from zero, and a phone up.
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setAtNewest(Math.abs(contentOffset.y) <= NEWEST_IN_VIEW)
        }
      />
      {hasNewBelow && (
        <Button
          icon={ChevronDownIcon}
          label={t("chat.newMessages")}
          onPress={() => scroll.current?.showNewest()}
          className="absolute bottom-2 self-center"
        />
      )}
    </>
  )
}
