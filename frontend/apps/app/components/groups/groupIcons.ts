import { BuildingIcon, GraduationCapIcon } from "@/components/base/icons"

export const GROUP_ICONS = { company: BuildingIcon, school: GraduationCapIcon }
