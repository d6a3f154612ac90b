import pino, { type DestinationStream, type Logger } from "pino"
import { constraintOf, textField } from "./db/failure"
import type { Settings } from "./env"

// PostgreSQL's classes for connections, transactions, rights, missing objects and resources.
const IMPERSONAL_DATABASE_CODES = /^(08|25|28|3D|40|42(?!601)|5[3578])/
// Node's checks of arguments, Elysia's of answers, and nodemailer's of a mail.
const QUOTING_CODES =
  /^(ERR_\w*(INVALID|RANGE|ASSERT)|VALIDATION|EENVELOPE|EMESSAGE)/
// From JSON.parse, Intl and zod.
const QUOTING_TYPES = /^(Syntax|Range|\$?Zod)Error$/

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

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const stack = error.stack?.replace(error.message, "") ?? ""
  return {
    type: error.constructor.name,
    message: mayQuoteMember(error) ? undefined : error.message,
    code: "code" in error ? error.code : undefined,
    constraint: constraintOf(error)?.name,
    frames: stack.match(/(?<=^ {4}at ).+/gm),
  }
}

function mayQuoteMember(error: Error): boolean {
  const code = textField(error, "code") ?? ""
  if (textField(error, "severity")) return !IMPERSONAL_DATABASE_CODES.test(code)
  // A mail server's answer often repeats the address.
  const isSmtpAnswer = Boolean(textField(error, "response"))
  return (
    isSmtpAnswer || QUOTING_CODES.test(code) || QUOTING_TYPES.test(error.name)
  )
}
