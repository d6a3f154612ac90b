import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { MeetingDetail } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Caption } from "@/components/base/AppText"
import { MessageBox } from "@/components/chat/MessageBox"
import { MessageList } from "@/components/chat/MessageList"
import { KeyboardFrame } from "@/components/layout/KeyboardFrame"
import { Screen } from "@/components/layout/Screen"
import { MeetingBanner } from "@/components/meetings/MeetingBanner"
import { MeetingOptions } from "@/components/meetings/MeetingOptions"
import { Avatar } from "@/components/people/Avatar"
import { DetailLoader } from "@/components/states/DetailLoader"
import { useWrite } from "@/lib/api/write"
import { useEarlyHistory } from "@/lib/chat/useEarlyHistory"
import { t } from "@/lib/i18n"
import {
  sendMeetingAction,
  STATUS_AFTER,
  type ActionRequest,
} from "@/lib/meetings/api"
import { useCacheMeeting, useMeeting } from "@/lib/meetings/query"
import { otherPerson } from "@/lib/meetings/stage"
import { useMarkRead } from "@/lib/meetings/useMarkRead"
import { useNow } from "@/lib/time/useNow"
import { useMe } from "@/lib/users/me"
import { fullName, shortName } from "@/lib/users/names"

type Params = { id: string }

type ThreadProps = { meeting: MeetingDetail; fetchedAt: number }

function Thread({ meeting, fetchedAt }: ThreadProps): ReactElement {
  const navigation = useNavigation()
  const cacheMeeting = useCacheMeeting()
  const now = Math.max(useNow(), fetchedAt)
  const other = otherPerson(meeting, useMe().id)
  const chat = { threadId: meeting.thread_id, otherName: shortName(other) }
  const hasThread = meeting.source !== "past"
  const [seen, setSeen] = useState(hasThread ? null : 0)
  useMarkRead(meeting, seen, fetchedAt)

  function openComposer(): void {
    if (other.id === null) return
    navigation.navigate("ThankMember", {
      userId: other.id,
      meetingId: meeting.id,
    })
  }

  const write = useWrite(
    (request: ActionRequest) => sendMeetingAction(meeting.id, request),
    {
      tookEffect: ({ action }) => meeting.status === STATUS_AFTER[action],
      onDone(result): void {
        cacheMeeting(result)
        if (result.actions.includes("thank")) openComposer()
      },
    }
  )

  return (
    <Screen
      title={fullName(other)}
      picture={<Avatar person={other} />}
      action={
        <MeetingOptions
          meeting={meeting}
          other={other}
          onCancel={() => write.run({ action: "cancel" })}
        />
      }
    >
      <KeyboardFrame>
        <MeetingBanner
          meeting={meeting}
          now={now}
          write={write}
          onThank={openComposer}
        />
        {hasThread && (
          <>
            {/* However much the banner has to say, some messages stay in view. */}
            <View className="min-h-[25%] flex-1">
              <MessageList {...chat} seen={seen} onSeen={setSeen} />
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

export function MeetingScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const detail = useMeeting(route.params.id)
  useEarlyHistory(route.params.id, detail.data?.thread_id)
  return (
    <DetailLoader detail={detail} title={t("thread.title")}>
      {meeting => (
        <Thread
          key={meeting.id}
          meeting={meeting}
          fetchedAt={detail.dataUpdatedAt}
        />
      )}
    </DetailLoader>
  )
}
