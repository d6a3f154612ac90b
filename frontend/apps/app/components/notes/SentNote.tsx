import type { Note } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { SwitchRow } from "@/components/base/SwitchRow"
import { useWrite } from "@/lib/api/write"
import { t } from "@/lib/i18n"
import { hideNote } from "@/lib/notes/query"
import { NoteCard } from "./NoteCard"

type SentNoteProps = { note: Note }

export function SentNote({ note }: SentNoteProps): ReactElement {
  const hide = useWrite((hidden: boolean) => hideNote(note.id, hidden))
  return (
    <>
      <NoteCard note={note} />
      <View className="px-4 pb-2">
        <SwitchRow
          label={t("notes.hide")}
          on={note.hidden_by_sender === true}
          write={hide}
        />
      </View>
    </>
  )
}
