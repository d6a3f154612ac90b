import {
  incomingFrameSchema,
  type IncomingFrame,
  type OutgoingFrame,
} from "@skilled-people/shared"
import { call } from "@/lib/api/client"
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
    {
      threadId,
      frames: incomingFrameSchema,
      checkAccess: () =>
        call("GET /threads/:id/messages", {
          params: { id: threadId },
          query: { limit: 1 },
        }),
    },
    listener
  )
