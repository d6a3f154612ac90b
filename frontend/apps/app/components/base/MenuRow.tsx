import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { ChevronRightIcon } from "./icons"
import { Tappable } from "./Tappable"

export type MenuItem = {
  label: string
  icon: LucideIcon
  onPress(): void
  /** It acts on the spot and opens no screen, so it has no chevron. */
  acts?: boolean
  danger?: boolean
  disabled?: boolean
}

export function MenuRow({
  label,
  icon,
  onPress,
  acts,
  danger,
  disabled,
}: MenuItem): ReactElement {
  const tone = danger ? "danger" : "ink"
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <Icon icon={icon} tone={tone} size={20} />
      <AppText tone={tone} className="flex-1">
        {label}
      </AppText>
      {!acts && <Icon icon={ChevronRightIcon} tone="quiet-ink" />}
    </Tappable>
  )
}
