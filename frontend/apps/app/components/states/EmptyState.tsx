import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"

type EmptyStateProps = {
  icon?: LucideIcon
  text: string
  hint?: string
  children?: ReactNode
}

export function EmptyState({
  icon,
  text,
  hint,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-4 px-6 py-10">
      {icon && (
        <View className="size-14 items-center justify-center rounded-full bg-quiet">
          <Icon icon={icon} tone="quiet-ink" size={24} />
        </View>
      )}
      <View className="max-w-full gap-1">
        <AppText variant="button" className="text-center">
          {text}
        </AppText>
        {hint !== undefined && (
          <AppText tone="quiet-ink" className="text-center">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}
