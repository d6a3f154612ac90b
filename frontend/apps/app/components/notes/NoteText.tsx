import type { Note } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Tappable } from "@/components/base/Tappable"
import { t } from "@/lib/i18n"

const FOLDED_LINES = 6
/** More than the folded lines hold in the widest column. */
const LONG_NOTE = 600

type NoteTextProps = { note: Note }

/** A long note is folded, so that it does not bury the ones after it. */
export function NoteText({ note: { id, text } }: NoteTextProps): ReactElement {
  // An id, since a list reuses its rows for other notes.
  const [openId, setOpenId] = useState<string>()
  const open = openId === id
  if (text.length <= LONG_NOTE && text.split("\n").length <= 2 * FOLDED_LINES) {
    return <AppText>{text}</AppText>
  }

  return (
    <View>
      <AppText numberOfLines={open ? undefined : FOLDED_LINES}>{text}</AppText>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpenId(open ? undefined : id)}
        className="-mb-2 min-h-11 justify-center self-start"
      >
        <AppText variant="label" className="underline">
          {t(open ? "notes.fold" : "notes.unfold")}
        </AppText>
      </Tappable>
    </View>
  )
}
