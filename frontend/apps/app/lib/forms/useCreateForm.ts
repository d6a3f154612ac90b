import type { Receipt } from "@skilled-people/shared"
import { useState } from "react"
import type { FieldValues } from "react-hook-form"
import type * as z from "zod"
import { call } from "@/lib/api/client"
import { ApiError, isUnanswered } from "@/lib/api/errors"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"
import { newId } from "@/lib/newId"
import { readDraft, readSending, writeDraft } from "@/lib/session/drafts"
import { askToDiscard } from "./askToDiscard"
import { changedFields, pickFields } from "./compare"
import { useReceipt } from "./useReceipt"
import { useSchemaForm, type Choice, type SchemaForm } from "./useSchemaForm"

type Arrival<Made> = {
  made: Made
  /** What the server holds, by the form's field names. */
  stored: FieldValues
  /** Says that it arrived. */
  title: string
}

type Options<Typed extends FieldValues, Valid, Made> = {
  schema: z.ZodType<Valid, Typed>
  defaults: NoInfer<Typed>
  draft: string
  /** Sent beside the fields, and edited on another screen. */
  target?: FieldValues
  /** `id` is the same on every try, edited or not, so that one thing is made. */
  send(values: Valid, id: string): Promise<Made>
  fromReceipt(receipt: Receipt): Arrival<NoInfer<Made>> | undefined
  /** Adds an edit to what arrived, where that can be done. */
  amend?(
    made: Made,
    changes: Partial<Valid>,
    values: Valid
  ): Promise<NoInfer<Made>>
  /** An edit to one of these may be sent as a second thing. */
  distinctBy?: string[]
  /** Unlike `onDone`, called also once the screen has closed. */
  onSent?(): void
  onDone(made: Made): void
}

/**
 * A form that creates something. After a lost answer it finds out what arrived,
 * and does not finish by itself unless that is what the form holds.
 */
export function useCreateForm<
  Typed extends FieldValues,
  Valid extends FieldValues,
  Made,
>({
  schema,
  defaults,
  draft,
  target,
  send,
  fromReceipt,
  amend,
  distinctBy = [],
  onSent,
  onDone,
}: Options<Typed, Valid, Made>): SchemaForm<Typed, Valid> {
  const [sending, setSending] = useState(() => readSending(draft))
  const [arrival, setArrival] = useState<Arrival<Made> & { unsent: string[] }>()

  /** Read from the draft, since typing goes on while a send is under way. */
  function editsSince(tries: FieldValues[] = []): FieldValues {
    const typed = readDraft(draft)
    return pickFields(
      { ...typed, ...schema.safeParse(typed).data, ...target },
      changedFields({ ...typed, ...target }, tries)
    )
  }

  function closeDraft(made: Made): Made {
    writeDraft(draft, null)
    setSending(undefined)
    onSent?.()
    return made
  }

  /** Gives what was made, unless it lacks an edit. */
  function compare(found: Arrival<Made>, tries?: FieldValues[]): Made | null {
    const unsent = changedFields(editsSince(tries), [found.stored])
    if (unsent.length === 0) return closeDraft(found.made)
    setArrival({ ...found, unsent })
    return null
  }

  async function create(values: Valid, typed: Typed): Promise<Made | null> {
    const before = readSending(draft) ?? sending
    const id = before?.sentAs ?? newId()
    const tries = [...(before?.tries ?? []), { ...typed, ...target }]
    writeDraft(draft, typed, { sentAs: id, tries })
    setSending({ sentAs: id, tries })

    const made = await send(values, id).catch((error: unknown) => {
      if (isUnanswered(error)) throw error
      writeDraft(draft, readDraft(draft) ?? null, before)
      setSending(before)
      throw error
    })
    if (Object.keys(editsSince(tries)).length === 0) return closeDraft(made)

    // A repeat is answered with the first try's result, whatever it held itself.
    const found = fromReceipt(
      await call("GET /receipts/:id", { params: { id } })
    )
    if (!found) throw new ApiError("unreadable", t("state.unreadable"))
    return compare(found, tries)
  }

  const form = useSchemaForm({
    schema,
    defaults,
    draft,
    async send(values, typed): Promise<Made | null> {
      if (!arrival || !amend) return create(values, typed)
      const unsent = changedFields(editsSince(sending?.tries), [arrival.stored])
      const changes = pickFields(values, [...arrival.unsent, ...unsent])
      // This answer may be lost too, and the edit then undone.
      setArrival({ ...arrival, unsent: Object.keys(changes) })
      return closeDraft(await amend(arrival.made, changes, values))
    },
    onDone: made => made && onDone(made),
  })

  useReceipt(form.busy || arrival ? undefined : sending?.sentAs, receipt => {
    const found = fromReceipt(receipt)
    if (!found) return
    form.clearError()
    if (!compare(found, sending?.tries)) return
    showToast(found.title)
    onDone(found.made)
  })

  if (!arrival) return form

  const keep: Choice = {
    label: t("form.keepAsSent"),
    onPress: () =>
      askToDiscard(t("form.keepAsSentBody"), () =>
        onDone(closeDraft(arrival.made))
      ),
  }
  const add: Choice = {
    writes: true,
    label: t("form.addChanges"),
    busy: form.busy,
    onPress: form.submit,
  }
  const sendSecond: Choice = {
    writes: true,
    label: t("form.sendSecond"),
    onPress(): void {
      const fresh = { sentAs: newId(), tries: [] }
      writeDraft(draft, form.fields.getValues(), fresh)
      setSending(undefined)
      setArrival(undefined)
      form.submit()
    },
  }
  const isDistinct = distinctBy.some(name => arrival.unsent.includes(name))

  return {
    ...form,
    arrived: {
      title: arrival.title,
      body: t("form.changesNotSent"),
      choices: amend ? [keep, add] : isDistinct ? [sendSecond, keep] : [keep],
    },
  }
}
