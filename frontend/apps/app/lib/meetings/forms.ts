import {
  meetingRequestSchema,
  upcomingTimesField,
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

export const requestFormSchema = placeFormSchema.extend({
  ...timesFormSchema.shape,
  message: meetingRequestSchema.shape.message,
})
