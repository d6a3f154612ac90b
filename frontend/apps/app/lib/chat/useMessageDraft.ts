import {
  isBlank,
  outgoingFrameSchema,
  type Message,
} from "@skilled-people/shared"
import { useInfiniteQuery, useMutation } from "@tanstack/react-query"
import { useLayoutEffect, useState } from "react"
import { itemsOf } from "@/lib/cache/read"
import { newId } from "@/lib/newId"
import { readDraft, readSending, writeDraft } from "@/lib/session/drafts"
import { addedTo } from "./addedTo"
import { historyOptions } from "./history"
import type { Chat } from "./useChat"

type Box = {
  text: string
  /** The id of a send whose outcome is not known. It outlasts edits, so nothing is stored twice. */
  sentAs?: string
  /** A send that seemed lost had arrived, and the box holds only what was typed since. */
  isLeftOver?: boolean
}

function draftKey(threadId: string): string {
  return `message ${threadId}`
}

function readBox(threadId: string): Box {
  const key = draftKey(threadId)
  return { text: "", ...readDraft<Box>(key), sentAs: readSending(key)?.sentAs }
}

function writeBox(threadId: string, { sentAs, ...values }: Box): void {
  const sending = sentAs ? { sentAs, tries: [] } : undefined
  writeDraft(draftKey(threadId), values.text ? values : null, sending)
}

/** Leaves what was added to a message that did arrive, or all of a rewording. */
function leftAfter(arrived: Message, { text }: Box): Box {
  const left = addedTo(arrived.text, text) ?? text
  return { text: left, isLeftOver: left !== "" }
}

/** Puts a text in the box of a thread that is not open. */
export function addToMessageDraft(threadId: string, added: string): void {
  const box = readBox(threadId)
  const text = box.text ? `${box.text}\n${added}` : added
  writeBox(threadId, { ...box, text })
}

type MessageDraft = Pick<Box, "text" | "isLeftOver"> & {
  setText(text: string): void
  send(): void
  busy: boolean
  error: Error | null
}

/** What is typed stays in the box until the server has stored it, and no longer. */
export function useMessageDraft(threadId: string, chat: Chat): MessageDraft {
  const [typed, show] = useState(() => readBox(threadId))

  function save(next: Box): void {
    writeBox(threadId, next)
    show(readBox(threadId))
  }

  // It reads the saved box, since it goes on through later typing and after Back.
  async function sendBox(): Promise<void> {
    const { text, sentAs = newId() } = readBox(threadId)
    const checked = outgoingFrameSchema.shape.text.safeParse(text)
    if (!checked.success) throw new Error(checked.error.issues[0]?.message)
    save({ text, sentAs })

    const stored = await chat.deliver(sentAs, checked.data)
    const now = readBox(threadId)
    if (stored.text === checked.data) {
      const sent = now.text.startsWith(text) ? text.length : 0
      return save({ text: now.text.slice(sent) })
    }
    save(leftAfter(stored, now))
    if (!isBlank(addedTo(stored.text, now.text) ?? "")) await sendBox()
  }

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: sendBox,
  })
  const { data: found } = useInfiniteQuery({
    ...historyOptions(threadId),
    enabled: false,
    select: pages => itemsOf(pages).find(({ id }) => id === typed.sentAs),
  })
  const arrived = isPending ? undefined : found
  const box = arrived ? leftAfter(arrived, typed) : typed

  useLayoutEffect(() => {
    if (!arrived) return
    writeBox(threadId, leftAfter(arrived, typed))
    reset()
  }, [threadId, arrived, typed, reset])

  return {
    text: box.text,
    isLeftOver: box.isLeftOver,
    setText(text): void {
      save({ ...box, text })
      if (!text && error) reset()
    },
    send(): void {
      save(box)
      mutate()
    },
    busy: isPending,
    error,
  }
}
