import { useEffect, type ComponentProps, type ReactElement } from "react"
import { announceAlert } from "@/lib/platform/announce"
import { AppText } from "./AppText"

type ErrorMessageProps = ComponentProps<typeof AppText> & {
  message: string | null | undefined
}

/** An error, shown and spoken. */
export function ErrorMessage({
  message,
  ...text
}: ErrorMessageProps): ReactElement | null {
  useEffect(() => {
    if (message) announceAlert(message)
  }, [message])

  if (!message) return null
  return (
    <AppText role="alert" variant="small" tone="danger" {...text}>
      {message}
    </AppText>
  )
}
