import type { WebSocket, WebSocketServer } from "ws"

const EVERY_MS = 30_000

type Heartbeat = { watch: (socket: WebSocket) => void; stop: () => void }

/** A phone that lost its network never says goodbye; one unanswered ping drops it. */
export function dropDeadSockets(sockets: WebSocketServer): Heartbeat {
  const silent = new WeakSet<WebSocket>()
  const timer = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate()
      else socket.ping()
      silent.add(socket)
    }
  }, EVERY_MS)

  return {
    watch: socket => socket.on("pong", () => silent.delete(socket)),
    stop: () => clearInterval(timer),
  }
}
