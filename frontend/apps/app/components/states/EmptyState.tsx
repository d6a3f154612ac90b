import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/base/Icon"
import { Words } from "@/components/base/Words"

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
        <Words variant="button" className="text-center">
          {text}
        </Words>
        {hint !== undefined && (
          <Words tone="quiet-ink" className="text-center">
            {hint}
          </Words>
        )}
      </View>
      {children}
    </View>
  )
}
