import type {
  IncomingFrame,
  Message,
  OutgoingFrame,
} from "@skilled-people/shared"
import { useQueryClient } from "@tanstack/react-query"
import { useEffect, useEffectEvent, useRef, useState } from "react"
import type { Socket } from "@/lib/api/socket"
import { t } from "@/lib/i18n"
import { addMessage, refetchHistory } from "./history"
import { connectChat } from "./socketChat"

const ECHO_TIMEOUT_MS = 10_000

export type Chat = {
  status: "connecting" | "open" | "reconnecting"
  /** Settles when the server has stored the message, or has not. */
  deliver(id: string, text: string): Promise<void>
}

type Awaited = { id: string; settle(failure?: string): void }

export function useChat(
  threadId: string,
  onMessage: (message: Message) => void
): Chat {
  const client = useQueryClient()
  const [status, setStatus] = useState<Chat["status"]>("connecting")
  const socket = useRef<Socket<OutgoingFrame>>(null)
  const awaited = useRef<Awaited>(null)

  const receive = useEffectEvent((frame: IncomingFrame) => {
    if (frame.type === "error") return awaited.current?.settle(frame.message)
    const { type: _, ...message } = frame
    addMessage(client, threadId, message)
    if (message.id === awaited.current?.id) awaited.current.settle()
    onMessage(message)
  })

  useEffect(() => {
    const opened = connectChat(threadId, {
      onFrame: frame => receive(frame),
      onOpen(): void {
        setStatus("open")
        void refetchHistory(client, threadId)
      },
      onDrop(): void {
        setStatus("reconnecting")
        awaited.current?.settle(t("chat.notSent"))
      },
    })
    socket.current = opened
    return () => opened.close()
  }, [client, threadId])

  function deliver(id: string, text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      // The drop settles it.
      const timer = setTimeout(
        () => socket.current?.reconnect(),
        ECHO_TIMEOUT_MS
      )
      function settle(failure?: string): void {
        clearTimeout(timer)
        awaited.current = null
        if (failure) reject(new Error(failure))
        else resolve()
      }
      awaited.current = { id, settle }
      socket.current?.send({ type: "message", id, text })
    })
  }

  return { status, deliver }
}
