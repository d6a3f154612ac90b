import { LENGTHS, offerInputSchema } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { SubmitButton } from "@/components/form/SubmitButton"
import { TextField } from "@/components/form/TextField"
import { call } from "@/lib/api/client"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"

type OfferFormProps = { queryId: string; authorName: string }

export function OfferForm({
  queryId,
  authorName,
}: OfferFormProps): ReactElement {
  const form = useSchemaForm({
    schema: offerInputSchema,
    defaults: { message: "" },
    draft: `offer ${queryId}`,
    send: (offer, id) =>
      call("POST /queries/:id/offers", {
        params: { id: queryId },
        body: { ...offer, id },
      }),
  })
  return (
    <>
      <TextField
        control={form.control}
        name="message"
        label={t("query.offerMessage")}
        paragraph={LENGTHS.offerMessage}
        hint={t("request.private", { name: authorName })}
      />
      <SubmitButton form={form} submitLabel={t("query.offer")} />
    </>
  )
}
