import { clsx } from "clsx"
import type { LucideIcon } from "lucide-react-native"
import type { ComponentProps, ReactElement } from "react"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { SURFACES, type Surface } from "./Tag"
import { Tappable } from "./Tappable"

type ChipProps = ComponentProps<typeof Tappable> & {
  label: string
  surface?: Surface
  before?: LucideIcon
  after?: LucideIcon
  faint?: boolean
}

/** A tag that can be pressed. */
export function Chip({
  label,
  surface = "quiet",
  before,
  after,
  faint,
  ...props
}: ChipProps): ReactElement {
  const { box, tone } = SURFACES[surface]
  return (
    <Tappable
      className={clsx(
        "min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-md px-3.5 py-1",
        box
      )}
      {...props}
    >
      {before && <Icon icon={before} tone={tone} size={14} />}
      <AppText
        variant="label"
        tone={faint ? "quiet-ink" : tone}
        className="shrink"
      >
        {label}
      </AppText>
      {after && <Icon icon={after} tone={tone} size={14} />}
    </Tappable>
  )
}
