import { clsx } from "clsx"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"
import { useOnline } from "@/lib/api/connection"
import { usePalette } from "@/lib/palette"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"

const VARIANTS = {
  filled: { box: "bg-main web:hover:bg-main/90", tone: "main-ink" },
  outline: {
    box: "border border-line bg-page web:hover:bg-quiet",
    tone: "ink",
  },
  plain: { box: "web:hover:bg-quiet", tone: "ink" },
  danger: { box: "border border-line bg-page", tone: "danger" },
} as const

type ButtonProps = {
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  icon?: LucideIcon
  /** Draws the icon alone; the label is still spoken. */
  iconOnly?: boolean
  /** A fuller name, where the label repeats down a list. */
  spokenLabel?: string
  /** Needs the server, so it is disabled while offline. */
  writes?: boolean
  busy?: boolean
  disabled?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = "outline",
  icon,
  iconOnly,
  spokenLabel = label,
  writes,
  busy,
  disabled,
  className,
}: ButtonProps): ReactElement {
  const { box, tone } = VARIANTS[variant]
  const online = useOnline()
  const palette = usePalette()

  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || (writes && !online)}
      // Disabling it while busy would throw the keyboard's focus away.
      onPress={() => !busy && onPress()}
      className={clsx(
        "min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-md",
        iconOnly ? "w-12" : "px-3.5 py-2",
        box,
        className
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={iconOnly ? 22 : 18} />
      )}
      {!iconOnly && (
        <AppText variant="button" tone={tone} className="shrink text-center">
          {label}
        </AppText>
      )}
    </Tappable>
  )
}
