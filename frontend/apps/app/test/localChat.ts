import type { IncomingFrame, Message } from "@skilled-people/shared"
import type { SocketListener } from "@/lib/api/socket"
import type { ChatTransport } from "@/lib/chat/socketChat"

/** The chat's stand-in: a local emitter with the socket's two events. */
export function createLocalChat(senderId: string) {
  const listeners = new Set<SocketListener<IncomingFrame>>()
  const stored: Message[] = []
  let connected = true

  function store(sender_id: string, text: string, id = `m${stored.length}`) {
    const message = stored.find(earlier => earlier.id === id) ?? {
      id,
      seq: stored.length + 1,
      sender_id,
      text,
      sent_at: new Date().toISOString(),
    }
    stored[message.seq - 1] = message
    if (!connected) return
    listeners.forEach(({ onFrame }) => onFrame({ type: "message", ...message }))
  }

  function drop() {
    connected = false
    listeners.forEach(listener => listener.onDrop?.())
  }

  function restore() {
    connected = true
    listeners.forEach(listener => listener.onOpen())
  }

  const connect: ChatTransport = (_, listener) => {
    listeners.add(listener)
    listener.onOpen()
    return {
      send: ({ id, text }) => store(senderId, text, id),
      reconnect() {
        drop()
        restore()
      },
      close: () => void listeners.delete(listener),
    }
  }

  return {
    connect,
    stored,
    store,
    /** Loses every frame from now on, without the client noticing. */
    goQuiet: () => void (connected = false),
    drop,
    restore,
  }
}
