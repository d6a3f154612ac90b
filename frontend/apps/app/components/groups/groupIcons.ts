import type { Group } from "@skilled-people/shared"
import type { LucideIcon } from "lucide-react-native"
import {
  BuildingIcon,
  GraduationCapIcon,
  UsersIcon,
} from "@/components/base/icons"

const ICONS: Partial<Record<Group["kind"], LucideIcon>> = {
  company: BuildingIcon,
  school: GraduationCapIcon,
}

export function groupIcon(kind: Group["kind"]): LucideIcon {
  return ICONS[kind] ?? UsersIcon
}
