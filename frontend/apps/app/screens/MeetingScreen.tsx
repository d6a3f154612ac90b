import { useNavigation } from "@react-navigation/native"
import type { MeetingDetail } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption } from "@/components/base/Words"
import { MessageBox } from "@/components/chat/MessageBox"
import { MessageList } from "@/components/chat/MessageList"
import { useEarlyHistory } from "@/components/chat/useEarlyHistory"
import { KeyboardFrame } from "@/components/layout/KeyboardFrame"
import { Screen } from "@/components/layout/Screen"
import { MeetingBanner } from "@/components/meetings/MeetingBanner"
import { MeetingOptions } from "@/components/meetings/MeetingOptions"
import { Avatar } from "@/components/people/Avatar"
import { Loaded } from "@/components/states/Loaded"
import { useWrite } from "@/lib/api/write"
import {
  moveMeeting,
  useKeepMeeting,
  useMeeting,
  type Move,
} from "@/lib/meetings/api"
import { otherPerson } from "@/lib/meetings/stage"
import { useMarkRead } from "@/lib/meetings/useMarkRead"
import { t } from "@/lib/text"
import { useNow } from "@/lib/time/useNow"
import { useMe } from "@/lib/users/me"
import { fullName, shortName } from "@/lib/users/names"
import type { RouteProps } from "@/navigation/routes"

type ThreadProps = { meeting: MeetingDetail; fetchedAt: number }

function Thread({ meeting, fetchedAt }: ThreadProps): ReactElement {
  const navigation = useNavigation()
  const keepMeeting = useKeepMeeting()
  const now = Math.max(useNow(), fetchedAt)
  const other = otherPerson(meeting, useMe().id)
  const chat = { threadId: meeting.thread_id, otherName: shortName(other) }
  useMarkRead(meeting, fetchedAt)

  function openComposer(): void {
    if (other.id === null) return
    navigation.navigate("ThankMember", {
      userId: other.id,
      meetingId: meeting.id,
    })
  }

  const move = useWrite((step: Move) => moveMeeting(meeting.id, step), {
    onDone(result): void {
      keepMeeting(result)
      if (result.actions.includes("thank")) openComposer()
    },
  })

  return (
    <Screen
      title={fullName(other)}
      picture={<Avatar person={other} />}
      action={
        <MeetingOptions
          meeting={meeting}
          other={other}
          onCancel={() => move.run({ action: "cancel" })}
        />
      }
    >
      <KeyboardFrame>
        <MeetingBanner
          meeting={meeting}
          now={now}
          move={move}
          onThank={openComposer}
        />
        {meeting.source !== "past" && (
          <>
            {/* However much the banner has to say, some messages stay in view. */}
            <View className="min-h-[25%] flex-1">
              <MessageList {...chat} />
            </View>
            {other.kind === "member" ? (
              <MessageBox {...chat} />
            ) : (
              <Caption className="border-t border-line p-4 text-center">
                {t("chat.personLeft")}
              </Caption>
            )}
          </>
        )}
      </KeyboardFrame>
    </Screen>
  )
}

export function MeetingScreen({ route }: RouteProps<"Meeting">): ReactElement {
  const detail = useMeeting(route.params.id)
  useEarlyHistory(route.params.id, detail.data?.thread_id)
  return (
    <Loaded detail={detail} title={t("thread.title")}>
      {meeting => <Thread meeting={meeting} fetchedAt={detail.dataUpdatedAt} />}
    </Loaded>
  )
}
