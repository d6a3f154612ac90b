import type { Note } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { LinkedText } from "@/components/base/LinkedText"
import { Tappable } from "@/components/base/Tappable"
import { t } from "@/lib/i18n"
import type { Tone } from "@/lib/palette"

/** More characters than a line holds in the widest column. */
const LONG_LINE = 100

type NoteTextProps = { note: Note; tone?: Tone; foldedLines?: number }

/** A long note is folded, so that it does not bury the ones after it. */
export function NoteText({
  note: { id, text },
  tone,
  foldedLines = 6,
}: NoteTextProps): ReactElement {
  // An id, since a list reuses its rows for other notes.
  const [openId, setOpenId] = useState<string>()
  const open = openId === id
  if (
    text.length <= foldedLines * LONG_LINE &&
    text.split("\n").length <= 2 * foldedLines
  ) {
    return <LinkedText text={text} tone={tone} selectable={false} />
  }

  return (
    <View>
      <LinkedText
        text={text}
        tone={tone}
        selectable={false}
        numberOfLines={open ? undefined : foldedLines}
      />
      <Tappable
        aria-expanded={open}
        onPress={() => setOpenId(open ? undefined : id)}
        className="-mb-2 min-h-11 justify-center self-start"
      >
        <AppText variant="label" tone={tone} className="underline">
          {t(open ? "notes.fold" : "notes.unfold")}
        </AppText>
      </Tappable>
    </View>
  )
}
