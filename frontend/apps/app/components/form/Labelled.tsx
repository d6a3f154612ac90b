import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Problem } from "@/components/base/Problem"
import { Caption, Words } from "@/components/base/Words"
import { useReveal } from "@/components/layout/Revealing"

type LabelledProps = {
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

export function Labelled({
  label,
  aside,
  hint,
  error,
  noteId,
  revealsError,
  children,
}: LabelledProps): ReactElement {
  const field = useReveal(revealsError ? error : undefined)
  return (
    <View ref={field} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Words variant="label" className="shrink">
          {label}
        </Words>
        {aside !== undefined && <Caption>{aside}</Caption>}
      </View>
      {children}
      <Problem id={noteId} message={error} />
      {!error && hint !== undefined && <Caption id={noteId}>{hint}</Caption>}
    </View>
  )
}
