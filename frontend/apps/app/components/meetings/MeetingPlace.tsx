import { briefPlace, type MeetingMode } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"
import { LinkedText } from "@/components/base/LinkedText"
import { Tappable } from "@/components/base/Tappable"
import { t } from "@/lib/i18n"
import { MODE_ICONS } from "./modes"

/** A call's link can run to hundreds of characters, and is tapped, not read. */
const BARE_LINK = /^https?:\S+$/i

type MeetingPlaceProps = { place: string; mode: MeetingMode }

/** Where to meet. A pasted invitation shows its link, and the rest on request. */
export function MeetingPlace({ place, mode }: MeetingPlaceProps): ReactElement {
  const [open, setOpen] = useState(false)
  const brief = briefPlace(place, mode)
  const hasMore = brief !== place

  return (
    <>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={MODE_ICONS[mode]} tone="quiet-ink" />
        <LinkedText
          text={brief}
          numberOfLines={BARE_LINK.test(brief) ? 1 : undefined}
          className="flex-1"
        />
        {hasMore && (
          <Tappable
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            className="min-h-11 items-end justify-center"
          >
            <AppText variant="label">
              {t(open ? "thread.hideDetails" : "thread.details")}
            </AppText>
          </Tappable>
        )}
      </View>
      {hasMore && open && (
        <LinkedText text={place} className="rounded-md bg-quiet p-3" />
      )}
    </>
  )
}
