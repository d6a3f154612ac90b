import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { View } from "react-native"
import { usePalette, type Tone } from "@/lib/palette"

type IconProps = { icon: LucideIcon; size?: number; tone?: Tone }

export function Icon({
  icon: Shape,
  size = 18,
  tone = "ink",
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Shape size={size} color={usePalette()[tone]} />
    </View>
  )
}
