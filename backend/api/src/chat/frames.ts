import {
  idField,
  type IncomingFrame,
  outgoingFrameSchema,
} from "@skilled-people/shared"
import * as z from "zod"
import { explainError } from "../http/answer-error"
import { ApiError, checked } from "../http/api-error"
import type { Services } from "../services"
import { storeMessage } from "./messages"

const withId = z.object({ id: idField })

/** Handles one frame from a thread's socket, and gives what its sender alone must hear. */
export async function answerFrame(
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
