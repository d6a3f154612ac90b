import { useNavigation } from "@react-navigation/native"
import type { Note } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Pressable } from "react-native"
import { Icon } from "@/components/base/Icon"
import { HeartIcon } from "@/components/base/icons"
import { TagList } from "@/components/base/Tag"
import { PersonLine } from "@/components/people/PersonLine"
import { TextWithNames } from "@/components/people/TextWithNames"
import { joinFacts, t } from "@/lib/i18n"
import { formatAge, formatCalendarDate } from "@/lib/time/format"
import { useNow } from "@/lib/time/useNow"
import { NoteText } from "./NoteText"

type NoteCardProps = {
  note: Note
  /** On someone's profile, a tap opens the other person's. */
  onProfileOf?: string
}

export function NoteCard({ note, onProfileOf }: NoteCardProps): ReactElement {
  const navigation = useNavigation()
  const now = useNow()
  const { sender, receiver, met_on } = note
  const unclaimed = receiver.kind === "invited"
  const id = [receiver.id, sender.id].find(id => id && id !== onProfileOf)

  return (
    // Keyboards and screen readers use the two names, which are links.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => id && navigation.navigate("User", { id })}
      className="gap-2.5 p-4 active:opacity-60"
    >
      <PersonLine
        person={sender}
        title={
          <TextWithNames
            linked
            text="notes.thanked"
            people={{
              sender,
              receiver: (unclaimed && note.invitee_name) || receiver,
            }}
          />
        }
        detail={joinFacts(
          formatAge(note.created_at, now),
          met_on && t("notes.metOn", { date: formatCalendarDate(met_on) }),
          unclaimed && note.invitee_email && t("notes.unclaimed")
        )}
        mark={<Icon icon={HeartIcon} tone="thanks-ink" />}
      />
      <NoteText note={note} />
      <TagList tags={note.skills} surface="thanks" />
    </Pressable>
  )
}
