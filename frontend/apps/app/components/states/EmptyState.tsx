import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { Words } from "@/components/base/Words"

type EmptyStateProps = { text: string; hint?: string; children?: ReactNode }

export function EmptyState({
  text,
  hint,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-4 px-6 py-10">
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
