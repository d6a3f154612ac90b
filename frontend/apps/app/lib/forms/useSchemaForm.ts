import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useEffectEvent, useState } from "react"
import {
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form"
import type * as z from "zod"
import { ApiError } from "@/lib/api/errors"
import { useWrite } from "@/lib/api/write"
import { readDraft, readSending, writeDraft } from "@/lib/session/drafts"

type Options<Typed extends FieldValues, Valid, Result> = {
  schema: z.ZodType<Valid, Typed>
  defaults: NoInfer<Typed>
  /** Keeps what is typed under this name, until the caller discards it. */
  draft?: string
  /** `typed` is `values` before cleaning. */
  send(values: Valid, typed: Typed, opened: Typed): Promise<Result>
  tookEffect?(): boolean
  onDone?(result: Result): void
}

export type Choice = {
  label: string
  writes?: boolean
  busy?: boolean
  onPress(): void
}

/** Says that a send whose answer was lost did arrive. */
export type Arrived = {
  title: string
  body?: string
  /** These take the place of the form's button. */
  choices?: Choice[]
}

export type Submission = {
  submit(): void
  busy: boolean
  /** A failure that belongs to no single field. */
  error: Error | null
  arrived?: Arrived
}

export type FormControl<Typed extends FieldValues, Valid> = Control<
  Typed,
  unknown,
  Valid
>

export type SchemaForm<Typed extends FieldValues, Valid> = Submission & {
  control: FormControl<Typed, Valid>
  fields: UseFormReturn<Typed, unknown, Valid>
  /** What editing began from. A field with state of its own takes its `key` from this. */
  opened: Typed
  clearError(): void
}

export function useSchemaForm<Typed extends FieldValues, Valid, Result>({
  schema,
  defaults,
  draft,
  send,
  tookEffect,
  onDone,
}: Options<Typed, Valid, Result>): SchemaForm<Typed, Valid> {
  const fields = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: {
      ...defaults,
      ...(draft && readDraft<Typed>(draft)),
    } as DefaultValues<Typed>,
  })

  const [beforeDraft] = useState(defaults)
  const { defaultValues } = useFormState({ control: fields.control })
  const opened = draft ? beforeDraft : (defaultValues as Typed)

  const keepDraft = useEffectEvent((key: string, values: Typed) => {
    const blank = JSON.stringify(values) === JSON.stringify(defaults)
    const sending = readSending(key)
    writeDraft(key, blank && !sending ? null : values, sending)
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

  const write = useWrite(
    (values: Valid) => send(values, fields.getValues(), opened),
    {
      tookEffect,
      onDone,
      onError(error): void {
        const name = fieldOf(error)
        if (!name) return
        fields.setError(name, { message: error.message }, { shouldFocus: true })
      },
    }
  )

  return {
    control: fields.control,
    fields,
    opened,
    submit: () => void fields.handleSubmit(values => write.run(values))(),
    busy: write.busy,
    clearError: write.clearError,
    error: fieldOf(write.error) ? null : write.error,
  }
}
