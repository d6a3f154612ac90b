import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { HeartIcon } from "@/components/base/icons"
import { Screen } from "@/components/layout/Screen"
import { NoteBoxes } from "@/components/notes/NoteBoxes"
import { NoteCard } from "@/components/notes/NoteCard"
import { SentNote } from "@/components/notes/SentNote"
import { WaitingNotes } from "@/components/notes/WaitingNotes"
import { EmptyState } from "@/components/states/EmptyState"
import { idOf, PagedList } from "@/components/states/PagedList"
import { t } from "@/lib/i18n"
import { useOwnNotes, type NoteBox } from "@/lib/notes/query"
import { useMe } from "@/lib/users/me"

type Params = { box?: string } | undefined

export function MyNotesScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const me = useMe()
  const [box, setBox] = useState<NoteBox>(
    route.params?.box === "sent" ? "sent" : "received"
  )
  const notes = useOwnNotes(box)

  return (
    <Screen title={t("notes.mine")}>
      <View className="border-b border-line p-4">
        <NoteBoxes box={box} onChange={setBox} />
      </View>
      <PagedList
        key={box}
        list={notes}
        header={box === "received" ? <WaitingNotes /> : undefined}
        keyOf={idOf}
        row={note =>
          box === "sent" ? (
            // The key stops a recycled row from showing another note's error.
            <SentNote key={note.id} note={note} />
          ) : (
            <NoteCard note={note} onProfileOf={me.id} />
          )
        }
        empty={
          <EmptyState
            icon={HeartIcon}
            text={t(`noNotes.${box}`)}
            hint={t(`noNotesHint.${box}`)}
          >
            {box === "sent" && (
              <Button
                label={t("contact.title")}
                onPress={() => navigation.navigate("ThankContact")}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  )
}
