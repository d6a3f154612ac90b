import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native"
import {
  LENGTHS,
  modeField,
  type MeetingDetail,
  type MeetingMode,
  type Profile,
} from "@skilled-people/shared"
import type { ReactElement } from "react"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { ModeField } from "@/components/meetings/ModeField"
import { PlaceField } from "@/components/meetings/PlaceField"
import { TimesField } from "@/components/meetings/TimesField"
import { PersonLine } from "@/components/people/PersonLine"
import { DetailLoader } from "@/components/states/DetailLoader"
import { call } from "@/lib/api/client"
import { addToMessageDraft } from "@/lib/chat/useMessageDraft"
import { showToast } from "@/lib/feedback/toast"
import { useCreateForm } from "@/lib/forms/useCreateForm"
import { t } from "@/lib/i18n"
import { saveMeeting } from "@/lib/meetings/edit"
import { requestFormSchema } from "@/lib/meetings/forms"
import { useCacheMeeting } from "@/lib/meetings/query"
import { suggestTime } from "@/lib/time/suggest"
import { shortName } from "@/lib/users/names"
import { sharedGroupName, useProfile } from "@/lib/users/query"
import { refusalText } from "@/lib/users/refusal"

type Params = {
  userId: string
  offerId?: string
  mode?: MeetingMode
  topic?: string
}

type RequestFormProps = Params & { helper: Profile }

function RequestForm({
  helper,
  offerId,
  mode,
  topic,
}: RequestFormProps): ReactElement {
  const navigation = useNavigation()
  const cacheMeeting = useCacheMeeting()
  const name = shortName(helper)
  const group = sharedGroupName(helper)
  const form = useCreateForm({
    schema: requestFormSchema,
    defaults: {
      mode: modeField.catch("online").parse(mode),
      proposed_times: [suggestTime([], helper.time_zone)],
      place_or_link: "",
      message: topic ? t("request.afterOffer", { topic }) : "",
    },
    draft: `request ${offerId ?? helper.id}`,
    send: (request, id) =>
      call("POST /meetings", {
        body: { ...request, id, helper_id: helper.id, offer_id: offerId },
      }),
    fromReceipt: ({ meeting, message }) =>
      meeting && {
        made: meeting,
        stored: { ...meeting, message },
        title: t("arrived.request"),
      },
    async amend(
      { id },
      { message, ...changes },
      values
    ): Promise<MeetingDetail> {
      const meeting = await saveMeeting(id, { changes, shown: values })
      if (message) {
        addToMessageDraft(meeting.thread_id, message)
        showToast(t("request.messageWaits"))
      }
      return meeting
    },
    onDone(meeting): void {
      cacheMeeting(meeting)
      navigation.dispatch(StackActions.replace("Meeting", { id: meeting.id }))
    },
  })
  const { control } = form

  return (
    <FormScreen
      title={t("request.title")}
      form={form}
      submitLabel={t("request.send")}
      blockedBy={offerId ? undefined : refusalText(helper)}
    >
      <PersonLine
        person={helper}
        detail={
          offerId
            ? t("request.offered")
            : group && t("request.bothIn", { group })
        }
      />
      <ModeField control={control} name="mode" />
      <TimesField
        control={control}
        name="proposed_times"
        other={{ name, timeZone: helper.time_zone }}
      />
      <PlaceField control={control} name="place_or_link" modeName="mode" />
      <TextField
        control={control}
        name="message"
        label={t("chat.message")}
        paragraph={LENGTHS.requestMessage}
        placeholder={t("request.messageExample")}
        hint={t("request.private", { name })}
      />
    </FormScreen>
  )
}

export function RequestMeetingScreen({
  route: { params },
}: StaticScreenProps<Params>): ReactElement {
  return (
    <DetailLoader detail={useProfile(params.userId)} title={t("request.title")}>
      {helper => <RequestForm {...params} helper={helper} />}
    </DetailLoader>
  )
}
