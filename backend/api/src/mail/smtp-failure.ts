import { textField } from "../db/failure"

/** What a mail server answered, without its words, which may repeat the address. */
export type SmtpFailure = {
  command?: string
  /** Like 550. */
  code?: string
  /** Like 5.1.1 (RFC 3463). */
  status?: string
  isPermanent: boolean
  isMailboxRefused: boolean
}

// 5.1.7 and 5.1.8 blame the sender. Exchange Online gives 5.4.1 for an unknown recipient.
const MAILBOX_STATUSES = /^5\.(1\.(?![78]$)\d+|2\.1|4\.1)$/
const MAILBOX_CODES = /^55[013]$/
// Exim and qmail give no status, and Postfix a vague 5.1.0, when our own settings are at fault.
const BLAMES_SETTINGS = /\b(relay|sender|auth|rcpthosts)/i
const ADDRESSES = /\S*@\S*/g

export function readSmtpFailure(error: unknown): SmtpFailure {
  const command = textField(error, "command")
  const response = textField(error, "response") ?? ""
  const [, code, status] =
    response.match(/^(\d{3})(?:[ -]#?(\d\.\d+\.\d+))?/) ?? []
  const isPermanent = code?.startsWith("5") ?? false
  const blamesMailbox = status
    ? MAILBOX_STATUSES.test(status)
    : MAILBOX_CODES.test(code ?? "")
  const blamesSettings =
    (!status || status === "5.1.0") &&
    BLAMES_SETTINGS.test(response.replace(ADDRESSES, ""))
  return {
    command,
    code,
    status,
    isPermanent,
    isMailboxRefused:
      isPermanent && command === "RCPT TO" && blamesMailbox && !blamesSettings,
  }
}
