import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { NoteComposer } from "@/components/notes/NoteComposer"
import { Loaded } from "@/components/states/Loaded"
import { t } from "@/lib/text"
import { useProfile } from "@/lib/users/api"
import type { RouteProps } from "@/navigation/routes"

export function ThankMemberScreen({
  route,
}: RouteProps<"ThankMember">): ReactElement {
  const navigation = useNavigation()
  const { userId, meetingId } = route.params
  return (
    <Loaded detail={useProfile(userId)} title={t("sent.title")}>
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
    </Loaded>
  )
}
