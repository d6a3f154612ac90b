import { useNavigation } from "@react-navigation/native"
import type { MeetingDetail } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"
import { Button } from "@/components/base/Button"
import { Problem } from "@/components/base/Problem"
import { Caption, Heading } from "@/components/base/Words"
import type { Write } from "@/lib/api/write"
import type { Move } from "@/lib/meetings/api"
import { isLive, otherPerson, stageOf, timesAhead } from "@/lib/meetings/stage"
import { joinFacts, t } from "@/lib/text"
import { useMe } from "@/lib/users/me"
import { shortName } from "@/lib/users/names"
import { AnswerRequest } from "./AnswerRequest"
import { MeetingFacts } from "./MeetingFacts"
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
  const navigation = useNavigation()
  const me = useMe()
  const { id, status, scheduled_at } = meeting
  const stage = stageOf(meeting, me.id, now)
  const name = shortName(otherPerson(meeting, me.id))
  const other = { name, timeZone: meeting.other_time_zone }
  const ahead = timesAhead(meeting, now)
  const settled =
    scheduled_at && meeting.source !== "past" ? [scheduled_at] : []

  return (
    <View className="max-h-[60%] border-b border-line">
      <ScrollView
        contentContainerClassName="gap-2.5 p-4"
        keyboardShouldPersistTaps="handled"
      >
        <View
          aria-live="polite"
          className="flex-row flex-wrap items-center gap-x-2 gap-y-1"
        >
          <View className="max-w-full grow basis-[10rem]">
            <Heading variant="strong">
              {t(`stageTitle.${stage}`, { name })}
            </Heading>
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
        {stage === "staleForReceiver" && (
          <Button
            variant="filled"
            label={t("thread.proposeTimes")}
            onPress={() => navigation.navigate("ProposeTimes", { id })}
          />
        )}
        {stage === "upcoming" && !meeting.place_or_link && (
          <Button
            label={t(`addPlace.${meeting.mode}`)}
            onPress={() => navigation.navigate("ChangePlace", { id })}
          />
        )}
        {stage === "markDone" && (
          <Button
            writes
            variant="filled"
            label={t("thread.markDone")}
            busy={move.busy}
            onPress={() => move.run({ action: "done" })}
          />
        )}
        {stage === "thank" && (
          <Button
            variant="filled"
            label={t("composer.send")}
            onPress={onThank}
          />
        )}
        {meeting.note_id !== null && (
          <Button
            label={t("thread.readNote")}
            onPress={() =>
              navigation.navigate("MyNotes", {
                box: stage === "thanked" ? "sent" : "received",
              })
            }
          />
        )}
        <Problem message={move.error?.message} />
      </ScrollView>
    </View>
  )
}
