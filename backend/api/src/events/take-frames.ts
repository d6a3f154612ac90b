import type { IncomingFrame } from "@skilled-people/shared"
import type { WebSocket } from "ws"
import { send } from "./send"

/** One frame at a time, in order. Reading pauses meanwhile, so a flood waits at the sender. */
export function takeFrames(
  socket: WebSocket,
  answerFrame: (text: string) => Promise<IncomingFrame | undefined>
): void {
  let previous = Promise.resolve()
  socket.on("message", data => {
    // A client may ignore our close frame after its session ended.
    if (socket.readyState !== socket.OPEN) return
    socket.pause()
    const current = previous.then(async () => {
      const answer = await answerFrame(data.toString())
      if (answer) send(socket, answer)
      if (previous === current) socket.resume()
    })
    previous = current
  })
}
