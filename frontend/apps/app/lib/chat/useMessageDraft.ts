import { outgoingFrameSchema } from "@skilled-people/shared"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { newId } from "@/lib/newId"
import { readDraft, sendingId, writeDraft } from "@/lib/session/drafts"
import type { Chat } from "./useChat"

function draftKey(threadId: string): string {
  return `message ${threadId}`
}

/** Puts a text in the box of a thread that is not open. */
export function addToMessageDraft(threadId: string, added: string): void {
  const box = readDraft<{ text: string }>(draftKey(threadId))
  const text = box?.text ? `${box.text}\n${added}` : added
  writeDraft(draftKey(threadId), { ...box, text })
}

type MessageDraft = {
  text: string
  setText(text: string): void
  send(): void
  busy: boolean
  error: Error | null
}

/** What is typed stays in the box until the server has stored it. */
export function useMessageDraft(threadId: string, chat: Chat): MessageDraft {
  const key = draftKey(threadId)
  const savedText = (): string => readDraft<{ text: string }>(key)?.text ?? ""
  const [text, show] = useState(savedText)

  function setText(typed: string): void {
    show(typed)
    writeDraft(key, typed ? { text: typed } : null)
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn(typed: string): Promise<void> {
      const checked = outgoingFrameSchema.shape.text.safeParse(typed)
      if (!checked.success) throw new Error(checked.error.issues[0]?.message)
      await chat.deliver(sendingId(key, newId()), checked.data)
      // More may have been typed meanwhile.
      const now = savedText()
      if (now.startsWith(typed)) setText(now.slice(typed.length))
    },
  })

  return { text, setText, send: () => mutate(text), busy: isPending, error }
}
