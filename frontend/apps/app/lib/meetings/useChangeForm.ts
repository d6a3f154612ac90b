import type { Meeting } from "@skilled-people/shared"
import type { FieldValues } from "react-hook-form"
import type * as z from "zod"
import { changedFields } from "@/lib/forms/compare"
import { useEditForm, type Edit } from "@/lib/forms/useEditForm"
import type { SchemaForm } from "@/lib/forms/useSchemaForm"
import { saveMeeting, type MeetingEdit } from "./edit"
import { meetingOptions, useCacheMeeting } from "./query"

type Options<Typed, Valid> = {
  schema: z.ZodType<Valid, Typed>
  defaults: NoInfer<Typed>
  toChange(edit: Edit<Typed, Valid>): MeetingEdit
}

/** A form that changes part of a meeting, and then returns to its thread. */
export function useChangeForm<
  Typed extends FieldValues,
  Valid extends FieldValues,
>({ id }: Meeting, options: Options<Typed, Valid>): SchemaForm<Typed, Valid> {
  return useEditForm({
    ...options,
    source: meetingOptions(id),
    send: edit => saveMeeting(id, edit),
    holds: (meeting, { changes }) =>
      changedFields(changes, [meeting]).length === 0,
    onDone: useCacheMeeting(),
  })
}
