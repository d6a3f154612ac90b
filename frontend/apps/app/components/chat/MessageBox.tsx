import { isBlank } from "@skilled-people/shared"
import { useRef, type ReactElement } from "react"
import { View, type TextInput } from "react-native"
import { Caption } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { ArrowUpIcon } from "@/components/base/icons"
import { Input } from "@/components/form/Input"
import { Footer } from "@/components/layout/Footer"
import { useChat } from "@/lib/chat/useChat"
import { useMessageDraft } from "@/lib/chat/useMessageDraft"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { announce } from "@/lib/platform/announce"
import { enterKeyProps } from "@/lib/platform/keys"
import { useMe } from "@/lib/users/me"

type MessageBoxProps = { threadId: string; otherName: string }

export function MessageBox({
  threadId,
  otherName: name,
}: MessageBoxProps): ReactElement {
  const me = useMe()
  const chat = useChat(threadId, {
    onMessage({ sender_id, text }): void {
      if (sender_id !== me.id) announce(t("chat.said", { name, text }))
    },
    onLateFailure: () => showToast(t("chat.notSentTo", { name })),
  })
  const draft = useMessageDraft(threadId, chat)
  const box = useRef<TextInput>(null)
  const isOpen = chat.status === "open"
  const hasText = !isBlank(draft.text)

  function send(): void {
    if (isOpen && hasText && !draft.busy) draft.send()
  }

  return (
    <Footer>
      {chat.status === "reconnecting" && (
        <Caption role="status" aria-live="polite">
          {t("chat.reconnecting")}
        </Caption>
      )}
      {draft.isLeftOver && <Caption role="status">{t("chat.arrived")}</Caption>}
      <ErrorMessage message={draft.error?.message} />
      <View className="flex-row items-end gap-2">
        <Input
          ref={box}
          multiline
          aria-label={t("chat.message")}
          placeholder={t("chat.message")}
          value={draft.text}
          onChangeText={draft.setText}
          {...enterKeyProps(send)}
          className="max-h-32 min-h-12 flex-1"
        />
        <Button
          writes
          iconOnly
          variant={hasText ? "filled" : "outline"}
          icon={ArrowUpIcon}
          label={t("chat.send")}
          busy={draft.busy}
          disabled={!isOpen}
          onPress={() => {
            // A browser would close its keyboard, since the button took the focus.
            box.current?.focus()
            send()
          }}
        />
      </View>
    </Footer>
  )
}
