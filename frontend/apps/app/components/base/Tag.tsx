import { clsx } from "clsx"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { View } from "react-native"
import { isolateBidi } from "@/lib/i18n"
import { Caption, AppText } from "./AppText"
import { Icon } from "./Icon"

export const SURFACES = {
  quiet: { box: "bg-quiet", tone: "ink" },
  main: { box: "bg-main", tone: "main-ink" },
  thanks: { box: "bg-thanks", tone: "thanks-ink" },
} as const

export type Surface = keyof typeof SURFACES

type TagProps = {
  label: string
  surface?: Surface
  icon?: LucideIcon
  count?: number
}

export function Tag({
  label,
  surface = "quiet",
  icon,
  count = 0,
}: TagProps): ReactElement {
  const { box, tone } = SURFACES[surface]
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center gap-1 rounded-md px-2 py-1",
        box
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <AppText variant="tag" tone={tone} className="shrink">
        {isolateBidi(label)}
        {count > 0 && <Caption>{` ${count.toLocaleString()}`}</Caption>}
      </AppText>
    </View>
  )
}

type TagListProps = { tags: string[]; surface?: Surface }

export function TagList({ tags, surface }: TagListProps): ReactElement | null {
  if (tags.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      {tags.map(tag => (
        <Tag key={tag} label={tag} surface={surface} />
      ))}
    </View>
  )
}
