import {
  LENGTHS,
  offerInputSchema,
  type QueryDetail,
} from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { SubmitButton } from "@/components/form/SubmitButton"
import { TextField } from "@/components/form/TextField"
import { call } from "@/lib/api/client"
import { askToDiscard } from "@/lib/forms/askToDiscard"
import { useCreateForm } from "@/lib/forms/useCreateForm"
import { t } from "@/lib/i18n"
import { writeDraft } from "@/lib/session/drafts"
import { useMe } from "@/lib/users/me"
import { shortName } from "@/lib/users/names"

function obstacleTo(query: QueryDetail, myId: string): string | null {
  if (query.offers.some(offer => offer.user.id === myId))
    return t("query.alreadyOffered")
  return query.status === "open" ? null : t("query.closedMeanwhile")
}

type OfferFormProps = { query: QueryDetail }

/** Where no offer can be made any more, what was typed stays until it is discarded. */
export function OfferForm({ query }: OfferFormProps): ReactElement | null {
  const obstacle = obstacleTo(query, useMe().id)
  const [finished, setFinished] = useState(false)
  const draft = `offer ${query.id}`
  const form = useCreateForm({
    schema: offerInputSchema,
    defaults: { message: "" },
    draft,
    send: (offer, id) =>
      call("POST /queries/:id/offers", {
        params: { id: query.id },
        body: { ...offer, id },
      }),
    fromReceipt: ({ offer }) =>
      offer && { made: offer, stored: offer, title: t("arrived.offer") },
    onDone: () => setFinished(true),
  })
  const typed = useWatch({ control: form.control, name: "message" })

  function discard(): void {
    writeDraft(draft, null)
    setFinished(true)
  }

  if (finished || (obstacle && !typed && !form.error && !form.arrived))
    return null
  return (
    <>
      <TextField
        control={form.control}
        name="message"
        label={t("query.offerMessage")}
        paragraph={LENGTHS.offerMessage}
        hint={t("request.private", { name: shortName(query.author) })}
      />
      {obstacle && !form.busy && !form.arrived ? (
        <>
          <ErrorMessage message={obstacle} />
          <Button
            label={t("form.discard")}
            onPress={() => askToDiscard(t("form.discardBody"), discard)}
          />
        </>
      ) : (
        <SubmitButton form={form} submitLabel={t("query.offer")} />
      )}
    </>
  )
}
