import { POINTS, type Note } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { Notice } from "@/components/base/Notice"
import { Avatar } from "@/components/people/Avatar"
import { InlineList } from "@/components/states/InlineList"
import { idOf } from "@/components/states/PagedList"
import { call } from "@/lib/api/client"
import { useWrite } from "@/lib/api/write"
import { t } from "@/lib/i18n"
import { celebrateClaim } from "@/lib/notes/celebrate"
import { useWaitingNotes } from "@/lib/notes/query"
import { fullName } from "@/lib/users/names"
import { NoteText } from "./NoteText"

type WaitingNoteProps = { note: Note }

function WaitingNote({ note }: WaitingNoteProps): ReactElement {
  // The claim's event can take this row away before its answer comes.
  const claim = useWrite(() =>
    call("POST /invitations/claim", { body: { note_id: note.id } }).then(
      celebrateClaim
    )
  )
  return (
    <View className="gap-2 px-4 pt-4">
      <Notice
        thanks
        picture={<Avatar person={note.sender} />}
        title={t("claim.waiting", { name: fullName(note.sender) })}
      >
        <NoteText note={note} tone="thanks-ink" foldedLines={3} />
        <Button
          writes
          label={t("claim.withPoints", { count: POINTS.received })}
          busy={claim.busy}
          onPress={claim.run}
        />
      </Notice>
      <ErrorMessage message={claim.error?.message} />
    </View>
  )
}

/** Notes sent to one of the member's addresses before it was theirs here. */
export function WaitingNotes(): ReactElement | null {
  const waiting = useWaitingNotes()
  if (!waiting.items) return null
  return (
    <InlineList
      list={waiting}
      keyOf={idOf}
      row={note => <WaitingNote note={note} />}
      empty={null}
    />
  )
}
