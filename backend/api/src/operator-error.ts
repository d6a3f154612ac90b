import { textField } from "./db/failure"

/** A fault that the operator can mend. The command prints its message as one line. */
export class OperatorError extends Error {}

/** One line for a fault of the operator, the system or the database; a stack for ours. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  if (!(error instanceof OperatorError || "code" in error)) {
    return error.stack ?? error.message
  }
  const lines = ["message", "detail", "hint"].map(key => textField(error, key))
  return lines.filter(Boolean).join("\n")
}
