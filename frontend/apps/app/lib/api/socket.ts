import { SIGNED_OUT_CLOSE_CODE } from "@skilled-people/shared"
import { focusManager, onlineManager } from "@tanstack/react-query"
import type * as z from "zod"
import { API_ORIGIN } from "@/lib/platform/apiOrigin"
import { endSession } from "@/lib/session/lifecycle"
import { currentSession } from "@/lib/session/state"
import { isRefusal } from "./errors"
import { lenient } from "./lenient"

export type SocketListener<Incoming> = {
  onOpen(): void
  onDrop?(): void
  onFrame(frame: Incoming): void
}

export type Socket<Outgoing> = {
  send(frame: Outgoing): void
  /** For a connection that looks open and has stopped answering. */
  reconnect(): void
  close(): void
}

type Endpoint<Incoming> = {
  /** Without one, the socket carries the member's events. */
  threadId?: string
  frames: z.ZodType<Incoming>
  /** A refused socket looks like any drop, so after each one this asks over HTTP. */
  checkAccess(): Promise<unknown>
}

/** Undefined for a frame that this app does not know. */
function readFrame<Incoming>(
  frames: z.ZodType<Incoming>,
  data: string
): Incoming | undefined {
  try {
    return lenient(frames).parse(JSON.parse(data))
  } catch {
    return undefined
  }
}

/** Doubles up to 15 seconds, with jitter so that clients do not return at once. */
function backoff(failures: number): number {
  return Math.min(500 * 2 ** failures, 15_000) * (0.5 + Math.random() / 2)
}

/** partysocket would not do: it needs a global `MessageEvent`, which React Native lacks. */
export function openReconnectingSocket<Incoming, Outgoing>(
  { threadId, frames, checkAccess }: Endpoint<Incoming>,
  listener: SocketListener<Incoming>
): Socket<Outgoing> {
  const token = currentSession()?.token ?? ""
  const path = threadId ? `/ws?thread=${encodeURIComponent(threadId)}` : "/ws"
  let socket: WebSocket | undefined
  let timer: ReturnType<typeof setTimeout> | undefined
  let failures = 0

  function disconnect(): void {
    clearTimeout(timer)
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = undefined
    listener.onDrop?.()
  }

  function reconnect(): void {
    disconnect()
    if (!onlineManager.isOnline()) return
    socket = new WebSocket(API_ORIGIN.replace(/^http/, "ws") + path, [
      "bearer",
      token,
    ])
    socket.onopen = () => {
      failures = 0
      listener.onOpen()
    }
    socket.onmessage = ({ data }) => {
      const frame = readFrame(frames, data)
      if (frame) listener.onFrame(frame)
    }
    socket.onclose = ({ code }) => {
      disconnect()
      if (code === SIGNED_OUT_CLOSE_CODE) return void endSession(token)
      timer = setTimeout(reconnect, backoff(failures++))
      checkAccess().catch(error => isRefusal(error) && close())
    }
  }

  // A socket that slept with the phone can look open and be dead.
  const stopWatching = [
    onlineManager.subscribe(reconnect),
    focusManager.subscribe(focused => focused && reconnect()),
  ]

  function close(): void {
    stopWatching.forEach(stop => stop())
    disconnect()
  }

  reconnect()
  return {
    send: frame => socket?.send(JSON.stringify(frame)),
    reconnect,
    close,
  }
}
