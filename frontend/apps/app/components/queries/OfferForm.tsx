import { LENGTHS, offerInputSchema } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { SubmitButton } from "@/components/form/SubmitButton"
import { TextField } from "@/components/form/TextField"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"
import { offerHelp } from "@/lib/queries/query"

type OfferFormProps = { queryId: string; authorName: string }

export function OfferForm({
  queryId,
  authorName,
}: OfferFormProps): ReactElement {
  const form = useSchemaForm({
    schema: offerInputSchema,
    defaults: { message: "" },
    draft: `offer ${queryId}`,
    send: (offer, id) => offerHelp(queryId, { ...offer, id }),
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
