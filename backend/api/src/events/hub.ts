import { type MemberEvent, SIGNED_OUT_CLOSE_CODE } from "@skilled-people/shared"
import type { WebSocket } from "ws"
import type { Viewer } from "../http/router"
import type { Services } from "../services"
import { send } from "./send"
import type { Threads } from "./threads"

/** A thread's socket, or without `threadId` the member's own events. */
type Subscriber = { socket: WebSocket; viewer: Viewer; threadId?: string }

/** What the database's `announce` sends. */
type Announcement = { to: string[] } & (
  | { kind: "signed_out"; session_id: string }
  | {
      kind: "message"
      meeting_id: string
      thread_id: string
      message_id: string
    }
  | {
      kind: Exclude<MemberEvent["kind"], "message">
      meeting_id?: string
      query_id?: string
    }
)

export const RESTART_CLOSE_CODE = 1012

type Hub = {
  subscribe: (subscriber: Subscriber) => void
  countSockets: (viewer: Viewer) => number
}

/** Passes the database's announcements to this process's sockets. */
export async function openHub(
  { db, logger }: Services,
  threads: Threads
): Promise<Hub> {
  const byMember = new Map<string, Set<Subscriber>>()
  const deliveries = new Map<string, Promise<void>>()

  function subscribe(subscriber: Subscriber): void {
    const { id } = subscriber.viewer
    const own = byMember.get(id) ?? new Set()
    byMember.set(id, own.add(subscriber))
    subscriber.socket.once("close", () => {
      own.delete(subscriber)
      if (own.size === 0) byMember.delete(id)
    })
  }

  function countSockets({ id, sessionId }: Viewer): number {
    const own = [...(byMember.get(id) ?? [])]
    return own.filter(({ viewer }) => viewer.sessionId === sessionId).length
  }

  /** Read one after another within a thread, so that they arrive in order. */
  function deliverMessage(
    threadId: string,
    id: string,
    readers: Subscriber[]
  ): void {
    const delivery = (deliveries.get(threadId) ?? Promise.resolve())
      .then(() => threads.findMessage(threadId, id))
      .then(message => {
        if (!message) return
        for (const { socket } of readers)
          send(socket, { type: "message", ...message })
      })
      .catch((err: unknown) => {
        logger.warn({ err }, "a message could not be delivered")
        reconnect(readers)
      })
      .finally(() => {
        if (deliveries.get(threadId) === delivery) deliveries.delete(threadId)
      })
    deliveries.set(threadId, delivery)
  }

  function dispatch({ to, ...news }: Announcement): void {
    const subscribers = [...new Set(to)].flatMap(id => [
      ...(byMember.get(id) ?? []),
    ])
    if (news.kind === "signed_out") {
      for (const { socket, viewer } of subscribers) {
        if (viewer.sessionId === news.session_id)
          socket.close(SIGNED_OUT_CLOSE_CODE)
      }
      return
    }

    const event =
      news.kind === "message"
        ? { kind: news.kind, meeting_id: news.meeting_id }
        : news
    for (const { socket, threadId } of subscribers) {
      if (!threadId) send(socket, { type: "event", ...event })
    }
    if (news.kind === "message") {
      const readers = subscribers.filter(
        ({ threadId }) => threadId === news.thread_id
      )
      if (readers.length > 0)
        deliverMessage(news.thread_id, news.message_id, readers)
    }
  }

  await db.listen("events", {
    onPayload: payload => dispatch(JSON.parse(payload) as Announcement),
    onResume: () => byMember.forEach(reconnect),
  })
  return { subscribe, countSockets }
}

/** For clients that missed something: they fetch what is new as they come back. */
function reconnect(subscribers: Iterable<Subscriber>): void {
  for (const { socket } of subscribers) socket.close(RESTART_CLOSE_CODE)
}
