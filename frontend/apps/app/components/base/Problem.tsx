import { useEffect, type ComponentProps, type ReactElement } from "react"
import { announceAlert } from "@/lib/platform/announce"
import { Words } from "./Words"

type ProblemProps = ComponentProps<typeof Words> & {
  message: string | null | undefined
}

/** An error, shown and spoken. */
export function Problem({
  message,
  ...words
}: ProblemProps): ReactElement | null {
  useEffect(() => {
    if (message) announceAlert(message)
  }, [message])

  if (!message) return null
  return (
    <Words role="alert" variant="small" tone="danger" {...words}>
      {message}
    </Words>
  )
}
