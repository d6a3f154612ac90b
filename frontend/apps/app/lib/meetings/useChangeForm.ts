import type { MeetingChange } from "@skilled-people/shared"
import { useState } from "react"
import type { FieldValues } from "react-hook-form"
import type * as z from "zod"
import { call } from "@/lib/api/client"
import { useLeaveGuard } from "@/lib/forms/useLeaveGuard"
import { useSchemaForm, type SchemaForm } from "@/lib/forms/useSchemaForm"
import { useCacheMeeting } from "./query"

/** A form that changes part of a meeting, and then returns to its thread. */
export function useChangeForm<
  Typed extends FieldValues,
  Valid extends MeetingChange,
>(
  id: string,
  schema: z.ZodType<Valid, Typed>,
  defaults: NoInfer<Typed>
): SchemaForm<Typed, Valid> {
  const cacheMeeting = useCacheMeeting()
  const [saved, setSaved] = useState(false)
  const form = useSchemaForm({
    schema,
    defaults,
    send: body => call("PATCH /meetings/:id", { params: { id }, body }),
    onDone(meeting): void {
      cacheMeeting(meeting)
      setSaved(true)
    },
  })
  useLeaveGuard(form.control, saved)
  return form
}
