import {
  ERROR_STATUS,
  idField,
  SIGNED_OUT_CLOSE_CODE,
} from "@skilled-people/shared"
import { type IncomingMessage, type Server, STATUS_CODES } from "node:http"
import type { Duplex } from "node:stream"
import { WebSocketServer } from "ws"
import type { ExplainError } from "../http/answer-error"
import { type ApiError, notFound, rateLimited } from "../http/api-error"
import { bearerToken } from "../http/read-request"
import { isRefusal } from "../http/refusals"
import type { Authenticate } from "../http/router"
import type { Job } from "../repeat"
import type { Services } from "../services"
import { openHub, RESTART_CLOSE_CODE } from "./hub"
import { dropDeadSockets } from "./heartbeat"
import { takeFrames } from "./take-frames"
import type { Threads } from "./threads"

type Parts = {
  authenticate: Authenticate
  explain: ExplainError
  threads: Threads
}

const MAX_FRAME_BYTES = 16 * 1024
const MAX_SOCKETS_PER_SESSION = 50
const CLOSING_MS = 1000

export async function attachSockets(
  httpServer: Server,
  services: Services,
  { authenticate, explain, threads }: Parts
): Promise<Job> {
  const { db } = services
  const hub = await openHub(services, threads)
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: offered => offered.has("bearer") && "bearer",
  })
  const heartbeat = dropDeadSockets(sockets)

  async function upgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer
  ): Promise<void> {
    const { pathname, searchParams } =
      URL.parse(request.url ?? "", "http://host") ?? {}
    if (pathname !== "/ws") throw notFound("route")

    const token = socketToken(request)
    const viewer = await authenticate(db, token)
    const thread = searchParams?.get("thread") ?? undefined
    const threadId = idField.safeParse(thread).data
    if (thread !== undefined) await threads.requireAccess(viewer.id, threadId)
    if (hub.countSockets(viewer) >= MAX_SOCKETS_PER_SESSION)
      throw rateLimited("The app is open in too many tabs.", 60)

    sockets.handleUpgrade(request, stream, head, socket => {
      // ws closes the socket itself, with the fitting code, after a bad or oversized frame.
      socket.on("error", () => {})
      heartbeat.watch(socket)
      hub.subscribe({ socket, viewer, threadId })
      if (threadId)
        takeFrames(socket, text =>
          threads.answerFrame(viewer.id, threadId, text)
        )
      // A sign-out between the first check and subscribing was announced to nobody.
      authenticate(db, token).catch((error: unknown) =>
        socket.close(
          isRefusal(error) ? SIGNED_OUT_CLOSE_CODE : RESTART_CLOSE_CODE
        )
      )
    })
  }

  httpServer.on("upgrade", (request, stream, head) => {
    stream.on("error", () => stream.destroy())
    upgrade(request, stream, head).catch((error: unknown) =>
      refuse(stream, explain(error))
    )
  })

  return {
    async stop() {
      heartbeat.stop()
      for (const socket of sockets.clients) socket.close(RESTART_CLOSE_CODE)
      const deadline = setTimeout(
        () => sockets.clients.forEach(socket => socket.terminate()),
        CLOSING_MS
      )
      await new Promise(resolve => sockets.close(resolve))
      clearTimeout(deadline)
    },
  }
}

/** Browsers cannot set headers on a socket, so the token may be a subprotocol. Never the URL. */
function socketToken({ headers }: IncomingMessage): string | undefined {
  const [scheme, token] =
    headers["sec-websocket-protocol"]?.split(/\s*,\s*/) ?? []
  return scheme === "bearer" ? token : bearerToken(headers.authorization)
}

function refuse(stream: Duplex, { body, retryAfter }: ApiError): void {
  const status = ERROR_STATUS[body.code]
  const json = JSON.stringify(body)
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    ...(retryAfter ? [`Retry-After: ${retryAfter}`] : []),
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(json)}`,
  ]
  stream.end(`${head.join("\r\n")}\r\n\r\n${json}`, () => stream.destroy())
}
