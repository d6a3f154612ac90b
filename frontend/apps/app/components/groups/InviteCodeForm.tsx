import { LENGTHS, lineField, type Group } from "@skilled-people/shared"
import type { ReactElement } from "react"
import * as z from "zod"
import { SubmitButton } from "@/components/form/SubmitButton"
import { TextField, VERBATIM } from "@/components/form/TextField"
import { call } from "@/lib/api/client"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"

// An empty code would use up one of the member's tries.
const codeSchema = z.object({
  invite_code: lineField({ ...LENGTHS.inviteCode, min: 1 }),
})

type InviteCodeFormProps = { group: Group }

export function InviteCodeForm({ group }: InviteCodeFormProps): ReactElement {
  const form = useSchemaForm({
    schema: codeSchema,
    defaults: { invite_code: "" },
    send: body =>
      call("POST /groups/:id/join", { params: { id: group.id }, body }),
  })
  return (
    <>
      <TextField
        {...VERBATIM}
        autoFocus
        control={form.control}
        name="invite_code"
        label={t("groups.code")}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} submitLabel={t("groups.joinWithCode")} />
    </>
  )
}
