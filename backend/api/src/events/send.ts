import type { IncomingFrame, MemberEvent } from "@skilled-people/shared"
import type { WebSocket } from "ws"

const MAX_UNSENT_BYTES = 1024 * 1024

export function send(
  socket: WebSocket,
  frame: IncomingFrame | MemberEvent
): void {
  // A client that stopped reading would otherwise fill our memory.
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate()
  else socket.send(JSON.stringify(frame))
}
