import {
  meetingRequestSchema,
  upcomingTimesField,
  type MeetingChange,
} from "@skilled-people/shared"
import * as z from "zod"
import { t } from "@/lib/i18n"

// A picker that is half filled in holds "".
const pickedTimes = z
  .array(z.string().min(1, t("times.incomplete")))
  .pipe(upcomingTimesField)

export const timesFormSchema = z.object({ proposed_times: pickedTimes })

export const placeFormSchema = meetingRequestSchema.pick({
  mode: true,
  place_or_link: true,
})

/** A place is typed for one mode, so a change to either sends both. */
export function withPlaceAndMode(
  changes: MeetingChange,
  { mode, place_or_link }: MeetingChange
): MeetingChange {
  const touched = "mode" in changes || "place_or_link" in changes
  return touched && place_or_link
    ? { ...changes, mode, place_or_link }
    : changes
}

export const requestFormSchema = placeFormSchema.extend({
  ...timesFormSchema.shape,
  message: meetingRequestSchema.shape.message,
})
