import { MEETING_MODES, type MeetingMode } from "@skilled-people/shared"
import { MapPinIcon, PhoneIcon, VideoIcon } from "@/components/base/icons"
import type { Segment } from "@/components/base/SegmentedControl"
import { t } from "@/lib/i18n"

export const MODE_ICONS = {
  online: VideoIcon,
  phone: PhoneIcon,
  in_person: MapPinIcon,
}

export const MODE_SEGMENTS: Segment<MeetingMode>[] = MEETING_MODES.map(
  mode => ({
    value: mode,
    label: t(`mode.${mode}`),
    icon: MODE_ICONS[mode],
  })
)
