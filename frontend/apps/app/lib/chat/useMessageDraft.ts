import { outgoingFrameSchema } from "@skilled-people/shared"
import { useMutation } from "@tanstack/react-query"
import { useEffect, useRef, useState } from "react"
import { newId } from "@/lib/newId"
import { readDraft, writeDraft } from "@/lib/storage/drafts"
import type { Chat } from "./useChat"

type MessageDraft = {
  text: string
  setText(text: string): void
  send(): void
  busy: boolean
  error: Error | null
}

/** What is typed stays in the box until the server has stored it. */
export function useMessageDraft(threadId: string, chat: Chat): MessageDraft {
  const key = `message ${threadId}`
  const [text, setText] = useState(
    () => readDraft<{ text: string }>(key)?.text ?? ""
  )
  const unconfirmed = useRef<{ id: string; text: string }>(null)

  useEffect(() => writeDraft(key, text ? { text } : null), [key, text])

  const { mutate, isPending, error } = useMutation({
    async mutationFn(typed: string): Promise<void> {
      const checked = outgoingFrameSchema.shape.text.safeParse(typed)
      if (!checked.success) throw new Error(checked.error.issues[0]?.message)
      // A retry keeps its id, in case only the echo was lost.
      if (unconfirmed.current?.text !== checked.data) {
        unconfirmed.current = { id: newId(), text: checked.data }
      }
      await chat.deliver(unconfirmed.current.id, checked.data)
      unconfirmed.current = null
      setText(now => (now.startsWith(typed) ? now.slice(typed.length) : now))
    },
  })

  return { text, setText, send: () => mutate(text), busy: isPending, error }
}
