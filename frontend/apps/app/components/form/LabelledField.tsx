import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Caption, AppText } from "@/components/base/AppText"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { useScrollToError } from "@/components/layout/ErrorScrollArea"

type LabelledFieldProps = {
  label: string
  /** Sits opposite the label: a counter or a zone. */
  aside?: string
  hint?: string
  error?: string
  /** Names the hint or error, for the control's `aria-describedby`. */
  noteId?: string
  /** Scrolls to its error. A text field needs none of that, since it takes the focus. */
  revealsError?: boolean
  children: ReactNode
}

export function LabelledField({
  label,
  aside,
  hint,
  error,
  noteId,
  revealsError,
  children,
}: LabelledFieldProps): ReactElement {
  const field = useScrollToError(revealsError ? error : undefined)
  return (
    <View ref={field} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {aside !== undefined && <Caption>{aside}</Caption>}
      </View>
      {children}
      <ErrorMessage id={noteId} message={error} />
      {!error && hint !== undefined && <Caption id={noteId}>{hint}</Caption>}
    </View>
  )
}
