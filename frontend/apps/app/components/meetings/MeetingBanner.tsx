import { useIsFocused } from "@react-navigation/native"
import type { MeetingDetail } from "@skilled-people/shared"
import { clsx } from "clsx"
import { useRef, type ReactElement } from "react"
import { ScrollView, View } from "react-native"
import { Caption, Heading } from "@/components/base/AppText"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { useKeyboardShown } from "@/components/layout/useKeyboardShown"
import type { Write } from "@/lib/api/write"
import { useAnnounceChange } from "@/lib/feedback/useAnnounceChange"
import { joinFacts, t } from "@/lib/i18n"
import type { ActionRequest } from "@/lib/meetings/api"
import { isLive, otherPerson, stageOf, timesAhead } from "@/lib/meetings/stage"
import { useFocusHome } from "@/lib/platform/focus"
import { useMe } from "@/lib/users/me"
import { shortName } from "@/lib/users/names"
import { AnswerRequest } from "./AnswerRequest"
import { MeetingFacts } from "./MeetingFacts"
import { NextStep } from "./NextStep"
import { StageHint } from "./StageHint"
import { StatusTag } from "./StatusTag"
import { TimeChoice } from "./TimeChoice"
import { useTimeChoice } from "./useTimeChoice"

type MeetingBannerProps = {
  meeting: MeetingDetail
  now: number
  write: Write<ActionRequest>
  onThank(): void
}

/** Says what happens next and whose turn it is, with the buttons for that step kept in view. */
export function MeetingBanner({
  meeting,
  now,
  write,
  onThank,
}: MeetingBannerProps): ReactElement {
  const me = useMe()
  const { status, scheduled_at } = meeting
  const stage = stageOf(meeting, me.id)
  const person = otherPerson(meeting, me.id)
  const name = shortName(person)
  const other = { name, timeZone: meeting.other_time_zone }
  const ahead = timesAhead(meeting, now)
  const settled =
    scheduled_at && meeting.source !== "past" ? [scheduled_at] : []
  const canAccept = meeting.actions.includes("accept")
  const choice = useTimeChoice(meeting, ahead)
  const facts = useRef<ScrollView>(null)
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
        "shrink gap-2.5 border-b border-line pb-4",
        makesRoom && "hidden"
      )}
    >
      <ScrollView
        ref={facts}
        persistentScrollbar
        contentContainerClassName="gap-2.5 px-4 pt-4"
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
        <StageHint
          stage={stage}
          other={person}
          helping={meeting.helper.id === me.id}
        />
        {canAccept && <TimeChoice {...choice} other={other} />}
      </ScrollView>
      {meeting.actions.includes("decline") && (
        <AnswerRequest
          otherName={name}
          canAccept={canAccept}
          time={choice.time}
          write={write}
          onMissingTime={() => facts.current?.scrollToEnd()}
        />
      )}
      <NextStep {...{ meeting, stage, write, onThank }} />
      <ErrorMessage message={write.error?.message} className="px-4" />
    </View>
  )
}
