import { config } from "dotenv"
import * as z from "zod"
import { OperatorError } from "./operator-error"

export type Settings = {
  host: string
  port: number
  /** Without a trailing slash. */
  publicUrl: string
  databaseUrl?: string
  dataDir: string
  smtpUrl?: string
  mailFrom: string
  operatorEmail?: string
  trustProxy: boolean
  logLevel: "info" | "warn" | "error" | "silent"
}

export type Environment = Record<string, string | undefined>

const OUTBOX_SENDER = "Skilled People <no-reply@localhost>"
const MAILBOX = /^(?:[^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/
const PORT_HINT = "must be a whole number from 0 to 65535"

// The messages never quote a value: a URL may hold a password.
const variablesSchema = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], {
      error: "must be a host name or an IP address",
    })
    .default("127.0.0.1"),
  PORT: z.coerce
    .number(PORT_HINT)
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65535, PORT_HINT)
    .default(3000),
  PUBLIC_URL: z
    .string()
    .refine(
      url => /^https?:\/\/[^/?#@]+\/*$/i.test(url) && URL.canParse(url),
      "must be an http or https address with no path, like https://people.example.com"
    )
    .transform(url => new URL(url).origin)
    .optional(),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: "must look like postgres://user:password@host:5432/database",
    })
    .optional(),
  DATA_DIR: z.string().default(".data"),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: "must look like smtps://user:password@host:465",
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(MAILBOX, "must be an address, or a name and <address>")
    .optional(),
  OPERATOR_EMAIL: z.email("must be an e-mail address").optional(),
  TRUST_PROXY: z.stringbool("must be true or false").optional(),
  LOG_LEVEL: z
    .enum(
      ["info", "warn", "error", "silent"],
      "must be info, warn, error or silent"
    )
    .default("info"),
})

/** The process's environment, over the `.env` file of the working folder. */
export function loadEnvironment(): Environment {
  config({ quiet: true })
  return process.env
}

export function readSettings(env: Environment): Settings {
  const filled = Object.entries(env).filter(([, value]) => value?.trim())
  const parsed = variablesSchema.safeParse(Object.fromEntries(filled))
  if (!parsed.success) {
    const [issue] = parsed.error.issues
    throw new OperatorError(`${String(issue?.path[0])} ${issue?.message}.`)
  }

  const variables = parsed.data
  if (variables.SMTP_URL && !variables.MAIL_FROM) {
    throw new OperatorError("MAIL_FROM is required when SMTP_URL is set.")
  }
  const isLive = variables.PUBLIC_URL?.startsWith("https:")
  if (isLive && !variables.SMTP_URL) {
    throw new OperatorError(
      "SMTP_URL is required with an https PUBLIC_URL: without it, sign-in links would be printed to the log."
    )
  }
  if (isLive && variables.TRUST_PROXY === undefined) {
    throw new OperatorError(
      "TRUST_PROXY is required with an https PUBLIC_URL: true if your proxy sets X-Forwarded-For, or false to let everyone share one address's sign-in limits."
    )
  }

  return {
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL ?? localUrl(variables.PORT),
    databaseUrl: variables.DATABASE_URL,
    dataDir: variables.DATA_DIR,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM ?? OUTBOX_SENDER,
    operatorEmail: variables.OPERATOR_EMAIL,
    trustProxy: variables.TRUST_PROXY ?? false,
    logLevel: variables.LOG_LEVEL,
  }
}

export function localUrl(port: number): string {
  return `http://localhost:${port}`
}
