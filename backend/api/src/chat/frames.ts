import {
  idField,
  type IncomingFrame,
  outgoingFrameSchema,
} from "@skilled-people/shared"
import type { WebSocket } from "ws"
import * as z from "zod"
import { send } from "../events/send"
import { explainError } from "../http/answer-error"
import { ApiError, checked } from "../http/api-error"
import type { Services } from "../services"
import { storeMessage } from "./messages"

const withId = z.object({ id: idField })

/** One frame at a time, in order. Reading pauses meanwhile, so a flood waits at the sender. */
export function takeFrames(
  services: Services,
  socket: WebSocket,
  senderId: string,
  threadId: string
): void {
  let previous = Promise.resolve()
  socket.on("message", data => {
    // A client may ignore our close frame after its session ended.
    if (socket.readyState !== socket.OPEN) return
    socket.pause()
    const current = previous.then(async () => {
      const answer = await answerFrame(
        services,
        senderId,
        threadId,
        data.toString()
      )
      if (answer) send(socket, answer)
      if (previous === current) socket.resume()
    })
    previous = current
  })
}

/** Handles one frame from a thread's socket, and gives what its sender alone must hear. */
async function answerFrame(
  { db, logger }: Services,
  senderId: string,
  threadId: string,
  text: string
): Promise<IncomingFrame | undefined> {
  let frame: unknown
  try {
    frame = parseFrame(text)
    const repeated = await storeMessage(
      db,
      senderId,
      threadId,
      checked(outgoingFrameSchema, frame)
    )
    return repeated && { type: "message", ...repeated }
  } catch (error) {
    return {
      type: "error",
      id: withId.safeParse(frame).data?.id,
      ...explainError(error, logger).body,
    }
  }
}

function parseFrame(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw new ApiError("malformed", "The frame is not valid JSON.")
  }
}
