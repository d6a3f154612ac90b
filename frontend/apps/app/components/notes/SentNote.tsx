import type { Note } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption } from "@/components/base/AppText"
import { SwitchRow } from "@/components/base/SwitchRow"
import { call } from "@/lib/api/client"
import { useWrite } from "@/lib/api/write"
import { t } from "@/lib/i18n"
import { NoteCard } from "./NoteCard"

type SentNoteProps = { note: Note }

export function SentNote({ note }: SentNoteProps): ReactElement {
  const hide = useWrite(
    (hidden: boolean) =>
      call("POST /notes/:id/hide", {
        params: { id: note.id },
        body: { hidden },
      }),
    { tookEffect: hidden => hidden === note.hidden_by_sender }
  )
  return (
    <>
      <NoteCard note={note} />
      <View className="px-4 pb-2">
        {note.receiver.kind === "invited" && note.invitee_email ? (
          <Caption selectable>
            {t("notes.sentTo", { email: note.invitee_email })}
          </Caption>
        ) : null}
        <SwitchRow
          label={t("notes.hide")}
          on={note.hidden_by_sender === true}
          write={hide}
        />
      </View>
    </>
  )
}
