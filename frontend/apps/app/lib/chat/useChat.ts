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
  /** Gives what the server holds under this id, which is the first text sent with it. */
  deliver(id: string, text: string): Promise<Message>
}

type Awaited = { id: string; settle(outcome: Message | Error): void }

type ChatListener = {
  onMessage(message: Message): void
  /** A send failed after the thread had been left. */
  onLateFailure(): void
}

export function useChat(
  threadId: string,
  { onMessage, onLateFailure }: ChatListener
): Chat {
  const client = useQueryClient()
  const [status, setStatus] = useState<Chat["status"]>("connecting")
  const socket = useRef<Socket<OutgoingFrame>>(null)
  const awaited = useRef<Awaited>(null)
  const delivery = useRef<Promise<Message>>(null)
  const failLate = useEffectEvent(onLateFailure)

  const receive = useEffectEvent((frame: IncomingFrame) => {
    if (frame.type === "error")
      return awaited.current?.settle(new Error(frame.message))
    const { type: _, ...message } = frame
    addMessage(client, threadId, message)
    if (message.id === awaited.current?.id) awaited.current.settle(message)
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
        awaited.current?.settle(new Error(t("chat.notSent")))
      },
    })
    socket.current = opened
    return () => {
      if (!awaited.current) return opened.close()
      // Someone who sends and goes Back at once still needs the answer.
      void delivery.current?.catch(() => failLate()).finally(opened.close)
    }
  }, [client, threadId])

  function deliver(id: string, text: string): Promise<Message> {
    delivery.current = new Promise((resolve, reject) => {
      // The drop settles it.
      const timer = setTimeout(
        () => socket.current?.reconnect(),
        ECHO_TIMEOUT_MS
      )
      function settle(outcome: Message | Error): void {
        clearTimeout(timer)
        awaited.current = null
        if (outcome instanceof Error) reject(outcome)
        else resolve(outcome)
      }
      awaited.current = { id, settle }
      socket.current?.send({ type: "message", id, text })
    })
    return delivery.current
  }

  return { status, deliver }
}
