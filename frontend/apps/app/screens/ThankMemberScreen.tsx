import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { NoteComposer } from "@/components/notes/NoteComposer"
import { DetailLoader } from "@/components/states/DetailLoader"
import { t } from "@/lib/i18n"
import { useMeeting } from "@/lib/meetings/query"
import type { Someone } from "@/lib/users/names"
import { hasAllSkills, useProfile } from "@/lib/users/query"

type Params = { userId: string; meetingId?: string }

type MemberNoteProps = Params & {
  /** Enough to start writing, until the profile has come. */
  helper?: Someone
}

function MemberNote({
  userId,
  meetingId,
  helper,
}: MemberNoteProps): ReactElement {
  const navigation = useNavigation()
  const profile = useProfile(userId)
  return (
    <DetailLoader
      detail={{ ...profile, data: profile.data ?? helper }}
      title={t("sent.title")}
    >
      {person => (
        <NoteComposer
          target={
            meetingId ? { meeting_id: meetingId } : { receiver_id: userId }
          }
          person={person}
          skills={profile.data?.skills.map(skill => skill.tag) ?? []}
          hasAllSkills={hasAllSkills(profile)}
          onClose={navigation.goBack}
        />
      )}
    </DetailLoader>
  )
}

function MeetingNote(params: Required<Params>): ReactElement {
  const { data } = useMeeting(params.meetingId)
  return <MemberNote {...params} helper={data?.helper} />
}

export function ThankMemberScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const { userId, meetingId } = route.params
  return meetingId ? (
    <MeetingNote userId={userId} meetingId={meetingId} />
  ) : (
    <MemberNote userId={userId} />
  )
}
