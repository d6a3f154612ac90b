import pino, { type DestinationStream, type Logger } from "pino"
import { constraintOf } from "./db/failure"
import type { Settings } from "./env"

export function createLogger(
  level: Settings["logLevel"] = "info",
  // Written in batches: a system call per request is a large part of its cost.
  destination: DestinationStream = pino.destination({
    sync: false,
    minLength: 8192,
    periodicFlush: 250,
  })
): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      serializers: { err: describeError, error: describeError },
    },
    destination
  )
}

/** Leaves the message out: database and mail errors quote values and addresses in it. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const stack = error.stack?.replace(error.message, "") ?? ""
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    constraint: constraintOf(error)?.name,
    frames: stack.match(/(?<=^ {4}at ).+/gm),
  }
}
