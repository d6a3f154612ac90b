import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { NoteComposer } from "@/components/notes/NoteComposer"
import { DetailLoader } from "@/components/states/DetailLoader"
import { t } from "@/lib/i18n"
import { useProfile } from "@/lib/users/query"

type Params = { userId: string; meetingId?: string }

export function ThankMemberScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const { userId, meetingId } = route.params
  return (
    <DetailLoader detail={useProfile(userId)} title={t("sent.title")}>
      {helper => (
        <NoteComposer
          target={
            meetingId ? { meeting_id: meetingId } : { receiver_id: userId }
          }
          person={helper}
          skills={helper.skills.map(skill => skill.tag)}
          onClose={navigation.goBack}
        />
      )}
    </DetailLoader>
  )
}
