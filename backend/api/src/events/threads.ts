import type { IncomingFrame, Message } from "@skilled-people/shared"

/** What the sockets need from chat. */
export type Threads = {
  requireAccess: (
    viewerId: string,
    threadId: string | undefined
  ) => Promise<void>
  findMessage: (threadId: string, id: string) => Promise<Message | undefined>
  /** Gives what the sender alone must hear. */
  answerFrame: (
    senderId: string,
    threadId: string,
    text: string
  ) => Promise<IncomingFrame | undefined>
}
