import { idField, outgoingFrameSchema } from "@skilled-people/shared"
import * as z from "zod"
import type { Connection } from "../../db/database"
import type { Threads } from "../../events/threads"
import type { ExplainError } from "../../http/answer-error"
import { ApiError, checked } from "../../http/api-error"
import { requireOwnThread } from "./access"
import { findMessage, storeMessage } from "./messages"

const withId = z.object({ id: idField })

export function createThreads(db: Connection, explain: ExplainError): Threads {
  return {
    requireAccess: (viewerId, threadId) =>
      requireOwnThread(db, viewerId, threadId),
    findMessage: (threadId, id) => findMessage(db, threadId, id),
    async answerFrame(senderId, threadId, text) {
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
          ...explain(error).body,
        }
      }
    },
  }
}

function parseFrame(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw new ApiError("malformed", "The frame is not valid JSON.")
  }
}
