import { expect, onTestFinished, vi } from "vitest"
import WebSocket from "ws"

export const PATIENCE = { timeout: 30_000, interval: 10 }

/** Gives the open socket, or the status of a refused upgrade. */
export function upgrade(api, path, protocols = [], options = {}) {
  const url = api.url.replace("http", "ws") + path
  const socket = new WebSocket(url, protocols, options)
  const frames = []
  socket.on("message", data => frames.push(JSON.parse(String(data))))
  const closed = new Promise(resolve => socket.once("close", resolve))
  onTestFinished(() => socket.terminate())

  const peer = {
    status: 101,
    socket,
    frames,
    /** The close code. */
    closed,
    say: (text, id) =>
      socket.send(JSON.stringify({ type: "message", text, id })),
    hears: frame =>
      expect
        .poll(() => frames, PATIENCE)
        .toContainEqual(expect.objectContaining(frame)),
    /** Waits for this many frames in all, and gives them. */
    received: count =>
      vi.waitFor(() => {
        if (frames.length < count) {
          throw new Error(`Only these came: ${JSON.stringify(frames)}`)
        }
        return [...frames]
      }, PATIENCE),
  }
  return new Promise((resolve, reject) => {
    socket.on("error", reject)
    socket.once("open", () => resolve(peer))
    socket.once("unexpected-response", (_, response) =>
      resolve({ status: response.statusCode })
    )
  })
}

/** A meeting's thread, or without one the member's own events. */
export function connect(api, member, meeting, options) {
  const path = meeting ? `/ws?thread=${meeting.thread_id}` : "/ws"
  return upgrade(api, path, ["bearer", member.token], options)
}
