import { useIsFocused } from "@react-navigation/native"
import type { MeetingDetail } from "@skilled-people/shared"
import { clsx } from "clsx"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"
import { Problem } from "@/components/base/Problem"
import { Caption, Heading } from "@/components/base/Words"
import { useKeyboardShown } from "@/components/layout/useKeyboardShown"
import type { Write } from "@/lib/api/write"
import { useAnnounceChange } from "@/lib/feedback/useAnnounceChange"
import type { Move } from "@/lib/meetings/api"
import { isLive, otherPerson, stageOf, timesAhead } from "@/lib/meetings/stage"
import { useFocusHome } from "@/lib/platform/focus"
import { joinFacts, t } from "@/lib/text"
import { useMe } from "@/lib/users/me"
import { shortName } from "@/lib/users/names"
import { AnswerRequest } from "./AnswerRequest"
import { MeetingFacts } from "./MeetingFacts"
import { NextStep } from "./NextStep"
import { StatusTag } from "./StatusTag"

type MeetingBannerProps = {
  meeting: MeetingDetail
  now: number
  move: Write<Move>
  onThank(): void
}

/** Says what happens next and whose turn it is, with the button for that step. */
export function MeetingBanner({
  meeting,
  now,
  move,
  onThank,
}: MeetingBannerProps): ReactElement {
  const me = useMe()
  const { status, scheduled_at } = meeting
  const stage = stageOf(meeting, me.id, now)
  const name = shortName(otherPerson(meeting, me.id))
  const other = { name, timeZone: meeting.other_time_zone }
  const ahead = timesAhead(meeting, now)
  const settled =
    scheduled_at && meeting.source !== "past" ? [scheduled_at] : []
  const title = t(`stageTitle.${stage}`, { name })
  const inView = useIsFocused()
  const home = useFocusHome(inView, stage)
  useAnnounceChange(title, inView)
  // A keyboard leaves room for the banner or the messages. The time picker may have opened it, though.
  const makesRoom = useKeyboardShown() && stage !== "nameTime"

  return (
    <View
      ref={home}
      className={clsx(
        "max-h-[66%] border-b border-line",
        makesRoom && "hidden"
      )}
    >
      <ScrollView
        persistentScrollbar
        contentContainerClassName="gap-2.5 p-4"
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="max-w-full grow basis-[10rem]">
            <Heading variant="strong">{title}</Heading>
            <Caption>
              {meeting.source === "past"
                ? t("meetings.past")
                : joinFacts(t(`mode.${meeting.mode}`), meeting.shared_group)}
            </Caption>
          </View>
          <StatusTag status={status} />
        </View>
        {(isLive(meeting) || status === "done") && (
          <MeetingFacts
            meeting={meeting}
            times={stage === "waiting" ? ahead : settled}
            other={other}
          />
        )}
        <Caption>{t(`stageNext.${stage}`, { name })}</Caption>
        {meeting.actions.includes("decline") && (
          <AnswerRequest
            meeting={meeting}
            times={ahead}
            other={other}
            move={move}
          />
        )}
      </ScrollView>
      <NextStep {...{ meeting, stage, move, onThank }} />
      <Problem message={move.error?.message} className="px-4 pb-3" />
    </View>
  )
}
