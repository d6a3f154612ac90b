import type { IncomingFrame, OutgoingFrame } from "@skilled-people/shared"
import { route } from "@/lib/api/client"
import {
  openReconnectingSocket,
  type Socket,
  type SocketListener,
} from "@/lib/api/socket"

export type ChatTransport = (
  threadId: string,
  listener: SocketListener<IncomingFrame>
) => Socket<OutgoingFrame>

export const connectChat: ChatTransport = (threadId, listener) =>
  openReconnectingSocket(
    route`/ws?thread=${threadId}`,
    route`/threads/${threadId}/messages?limit=1`,
    listener
  )
