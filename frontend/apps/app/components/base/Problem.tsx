import { useEffect, type ReactElement } from "react"
import { announceAlert } from "@/lib/platform/announce"
import { Words } from "./Words"

type ProblemProps = { message: string | null | undefined; id?: string }

/** An error, shown and spoken. */
export function Problem({ message, id }: ProblemProps): ReactElement | null {
  useEffect(() => {
    if (message) announceAlert(message)
  }, [message])

  if (!message) return null
  return (
    <Words id={id} role="alert" variant="small" tone="danger">
      {message}
    </Words>
  )
}
