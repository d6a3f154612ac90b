import type { Meeting } from "@skilled-people/shared"
import { clsx } from "clsx"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { Icon } from "@/components/base/Icon"
import { CircleCheckIcon, CircleIcon } from "@/components/base/icons"
import { Problem } from "@/components/base/Problem"
import { Tappable } from "@/components/base/Tappable"
import type { Write } from "@/lib/api/write"
import { ask } from "@/lib/feedback/question"
import type { Move } from "@/lib/meetings/api"
import { arrowKeyProps } from "@/lib/platform/keys"
import { t } from "@/lib/text"
import { suggestTime } from "@/lib/time/calendar"
import type { OtherClock } from "@/lib/time/format"
import { TimeInput } from "./TimeInput"
import { TimeLine } from "./TimeLine"

type AnswerRequestProps = {
  meeting: Meeting
  /** The proposed times that are still ahead. */
  times: string[]
  other: OtherClock
  move: Write<Move>
}

/** The helper's choice: a time and Accept, or Decline. */
export function AnswerRequest({
  meeting,
  times,
  other,
  move,
}: AnswerRequestProps): ReactElement {
  const [picked, setPicked] = useState<string>()
  const [named, setNamed] = useState(() => suggestTime([]))
  const [triedWithout, setTriedWithout] = useState(false)
  const namesOwnTime = meeting.proposed_times.length === 0
  const canAccept = meeting.actions.includes("accept")
  const time = namesOwnTime
    ? named
    : times.find(time => time === picked || times.length === 1)

  function accept(): void {
    setTriedWithout(!time)
    if (time) move.run({ action: "accept", time })
  }

  function askToDecline(): void {
    ask({
      title: t("thread.declineTitle"),
      body: t("thread.declineBody", { name: other.name }),
      yes: t("thread.declineYes"),
      no: t("thread.notNow"),
      onYes: () => move.run({ action: "decline" }),
    })
  }

  return (
    <>
      {canAccept && namesOwnTime && (
        <TimeInput
          label={t("times.meetingTime")}
          value={named}
          other={other}
          onChange={setNamed}
        />
      )}
      {canAccept && !namesOwnTime && (
        <View
          role="radiogroup"
          aria-label={t("times.label")}
          {...arrowKeyProps()}
          className="gap-2"
        >
          {times.map(option => (
            <Tappable
              key={option}
              role="radio"
              aria-checked={option === time}
              onPress={() => setPicked(option)}
              className={clsx(
                "min-h-12 flex-row items-center gap-2.5 rounded-md border px-3 py-2",
                option === time ? "border-ink" : "border-line"
              )}
            >
              <Icon
                icon={option === time ? CircleCheckIcon : CircleIcon}
                tone={option === time ? "ink" : "quiet-ink"}
                size={20}
              />
              <TimeLine time={option} other={other} />
            </Tappable>
          ))}
        </View>
      )}
      <Problem message={triedWithout && !time ? t("thread.pickTime") : null} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          writes
          className="grow"
          label={t("thread.decline")}
          onPress={askToDecline}
        />
        {canAccept && (
          <Button
            writes
            className="grow-[12]"
            variant="filled"
            label={t("thread.accept")}
            busy={move.busy}
            onPress={accept}
          />
        )}
      </View>
    </>
  )
}
