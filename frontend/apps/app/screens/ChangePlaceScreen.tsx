import type { StaticScreenProps } from "@react-navigation/native"
import type { Meeting } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { FormScreen } from "@/components/form/FormScreen"
import { ModeField } from "@/components/meetings/ModeField"
import { PlaceField } from "@/components/meetings/PlaceField"
import { DetailLoader } from "@/components/states/DetailLoader"
import { pickFields } from "@/lib/forms/compare"
import { t } from "@/lib/i18n"
import type { MeetingEdit } from "@/lib/meetings/edit"
import { placeFormSchema } from "@/lib/meetings/forms"
import { useMeeting } from "@/lib/meetings/query"
import { useChangeForm } from "@/lib/meetings/useChangeForm"

type Params = { id: string }

type PlaceFormProps = { meeting: Meeting }

function PlaceForm({ meeting }: PlaceFormProps): ReactElement {
  const form = useChangeForm(meeting, {
    schema: placeFormSchema,
    defaults: {
      mode: meeting.mode,
      place_or_link: meeting.place_or_link ?? "",
    },
    toChange({ changes, values, earlier }): MeetingEdit {
      // A field that only a change of mode emptied was not touched.
      const hadPlace = [values, ...earlier].some(
        ({ mode, place_or_link }) => mode === values.mode && place_or_link
      )
      return {
        changes: hadPlace ? changes : pickFields(changes, ["mode"]),
        shown: values,
      }
    },
  })
  return (
    <FormScreen
      title={t("thread.changePlace")}
      form={form}
      submitLabel={t("form.save")}
    >
      <ModeField control={form.control} name="mode" />
      <PlaceField
        key={form.opened.mode}
        control={form.control}
        name="place_or_link"
        modeName="mode"
      />
    </FormScreen>
  )
}

export function ChangePlaceScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  return (
    <DetailLoader
      detail={useMeeting(route.params.id)}
      title={t("thread.changePlace")}
    >
      {meeting => <PlaceForm meeting={meeting} />}
    </DetailLoader>
  )
}
