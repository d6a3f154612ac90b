import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useEffectEvent, useState } from "react"
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form"
import type * as z from "zod"
import { ApiError } from "@/lib/api/errors"
import { useWrite } from "@/lib/api/write"
import { newId } from "@/lib/newId"
import { readDraft, sendingId, writeDraft } from "@/lib/session/drafts"

type Options<Typed extends FieldValues, Valid, Result> = {
  schema: z.ZodType<Valid, Typed>
  defaults: NoInfer<Typed>
  /** Keeps what is typed under this name until it has been sent. */
  draft?: string
  /** `id` is the same on every try, so that a repeat creates nothing new. */
  send(values: Valid, id: string): Promise<Result>
  onDone?(result: Result): void
}

export type Submission = {
  submit(): void
  busy: boolean
  /** A failure that belongs to no single field. */
  error: Error | null
}

export type FormControl<Typed extends FieldValues, Valid> = Control<
  Typed,
  unknown,
  Valid
>

export type SchemaForm<Typed extends FieldValues, Valid> = Submission & {
  control: FormControl<Typed, Valid>
  fields: UseFormReturn<Typed, unknown, Valid>
}

export function useSchemaForm<Typed extends FieldValues, Valid, Result>({
  schema,
  defaults,
  draft,
  send,
  onDone,
}: Options<Typed, Valid, Result>): SchemaForm<Typed, Valid> {
  const [id] = useState(newId)
  const fields = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: {
      ...defaults,
      ...(draft && readDraft<Typed>(draft)),
    } as DefaultValues<Typed>,
  })

  const keepDraft = useEffectEvent((key: string, values: Typed) => {
    const blank = JSON.stringify(values) === JSON.stringify(defaults)
    writeDraft(key, blank ? null : values)
  })

  useEffect(() => {
    if (!draft) return
    return fields.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && keepDraft(draft, values),
    })
  }, [fields, draft])

  function fieldOf(error: Error | null): Path<Typed> | undefined {
    const name = error instanceof ApiError && error.field?.split(".")[0]
    return name && name in defaults ? (name as Path<Typed>) : undefined
  }

  async function sendDraft(values: Valid): Promise<Result> {
    if (!draft) return send(values, id)
    const result = await send(values, sendingId(draft, id))
    writeDraft(draft, null)
    return result
  }

  const write = useWrite(sendDraft, {
    onDone,
    onError(error): void {
      const name = fieldOf(error)
      if (!name) return
      fields.setError(name, { message: error.message }, { shouldFocus: true })
    },
  })

  return {
    control: fields.control,
    fields,
    submit: () => void fields.handleSubmit(values => write.run(values))(),
    busy: write.busy,
    error: fieldOf(write.error) ? null : write.error,
  }
}
