import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { View } from "react-native"
import { EmptyState } from "@/components/states/EmptyState"
import { LoadingState } from "@/components/states/LoadingState"
import { idOf } from "@/components/states/PagedList"
import { useAfterPaint } from "@/components/states/useAfterPaint"
import { useList } from "@/lib/cache/read"
import { historyOptions } from "@/lib/chat/history"
import { t } from "@/lib/i18n"
import { MessageBubble } from "./MessageBubble"

type MessageListProps = { threadId: string; otherName: string }

export function MessageList({
  threadId,
  otherName,
}: MessageListProps): ReactElement {
  const { items, error, refresh, loadMore } = useList(historyOptions(threadId))
  const isScreenShown = useAfterPaint(true, false)

  if (!isScreenShown || !items?.length) {
    return (
      <View className="flex-1 justify-end overflow-hidden">
        {items ? (
          items.length === 0 && <EmptyState text={t("chat.empty")} />
        ) : (
          <LoadingState rows={2} error={error} retry={refresh} />
        )}
      </View>
    )
  }

  const messages = [...items].reverse()
  return (
    <FlashList
      role="region"
      aria-label={t("chat.messages")}
      // So that a keyboard can scroll it.
      tabIndex={0}
      data={messages}
      keyExtractor={idOf}
      renderItem={({ item, index }) => (
        <MessageBubble
          message={item}
          previous={messages[index - 1]}
          otherName={otherName}
        />
      )}
      onStartReached={loadMore}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.5,
      }}
    />
  )
}
