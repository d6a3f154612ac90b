import type { StaticScreenProps } from "@react-navigation/native"
import type { Meeting } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { FormScreen } from "@/components/form/FormScreen"
import { TimesField } from "@/components/meetings/TimesField"
import { DetailLoader } from "@/components/states/DetailLoader"
import { isSame } from "@/lib/forms/compare"
import { t } from "@/lib/i18n"
import { timesFormSchema } from "@/lib/meetings/forms"
import { useMeeting } from "@/lib/meetings/query"
import { timesAhead } from "@/lib/meetings/stage"
import { useChangeForm } from "@/lib/meetings/useChangeForm"
import { suggestTime } from "@/lib/time/suggest"
import { useNow } from "@/lib/time/useNow"
import { shortName } from "@/lib/users/names"

type Params = { id: string }

type TimesFormProps = { meeting: Meeting; now: number }

function TimesForm({ meeting, now }: TimesFormProps): ReactElement {
  const name = shortName(meeting.helper)
  const ahead = timesAhead(meeting, now)
  const form = useChangeForm(meeting, {
    schema: timesFormSchema,
    defaults: {
      proposed_times:
        ahead.length > 0 ? ahead : [suggestTime([], meeting.other_time_zone)],
    },
    toChange: ({ values }) => ({ changes: values, shown: meeting }),
  })
  const times = useWatch({ control: form.control, name: "proposed_times" })
  return (
    <FormScreen
      title={t("thread.proposeTimes")}
      form={form}
      submitLabel={t("times.send")}
      blockedBy={isSame(times, ahead) ? t("times.unchanged") : undefined}
      footnote={t("thread.willBeTold", { name })}
    >
      <TimesField
        control={form.control}
        name="proposed_times"
        other={{ name, timeZone: meeting.other_time_zone }}
      />
    </FormScreen>
  )
}

export function ProposeTimesScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const detail = useMeeting(route.params.id)
  const now = Math.max(useNow(), detail.dataUpdatedAt)
  return (
    <DetailLoader detail={detail} title={t("thread.proposeTimes")}>
      {meeting => <TimesForm meeting={meeting} now={now} />}
    </DetailLoader>
  )
}
