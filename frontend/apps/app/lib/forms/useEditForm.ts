import { useNavigation } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import { useEffect, useEffectEvent, useState } from "react"
import { useWatch, type FieldValues } from "react-hook-form"
import type * as z from "zod"
import { isUnanswered } from "@/lib/api/errors"
import type { DetailOptions } from "@/lib/cache/options"
import { t } from "@/lib/i18n"
import { changedFields, pickFields } from "./compare"
import { useLeaveGuard } from "./useLeaveGuard"
import { useSchemaForm, type SchemaForm } from "./useSchemaForm"

export type Edit<Typed, Valid> = {
  values: Valid
  /** The fields that the member touched. */
  changes: Partial<Valid>
  /** The form as it opened, and at each failed save: the server may hold any of them. */
  earlier: Typed[]
}

type Unanswered<Typed, Change> = { typed: Typed; change: Change; at: number }

type Options<Typed extends FieldValues, Valid, Change, Result> = {
  schema: z.ZodType<Valid, Typed>
  defaults: NoInfer<Typed>
  draft?: string
  toChange(edit: Edit<Typed, Valid>): Change
  send(change: Change): Promise<Result>
  /** The read that shows, after a lost answer, whether it `holds` the change. */
  source: DetailOptions<Result>
  holds(current: Result, change: Change): boolean
  onDone(result: Result): void
}

/**
 * A form that changes something which others may be changing too.
 * It asks before unsaved changes are left behind, and goes back once they are saved.
 */
export function useEditForm<
  Typed extends FieldValues,
  Valid extends FieldValues,
  Change,
  Result,
>({
  toChange,
  send,
  source,
  holds,
  onDone,
  ...options
}: Options<Typed, Valid, Change, Result>): SchemaForm<Typed, Valid> {
  const navigation = useNavigation()
  const [tries, setTries] = useState<Typed[]>([])
  const [unanswered, setUnanswered] = useState<Unanswered<Typed, Change>>()
  const [saved, setSaved] = useState(false)
  const { data, dataUpdatedAt } = useQuery({ ...source, enabled: false })
  const arrived =
    unanswered !== undefined &&
    data !== undefined &&
    dataUpdatedAt > unanswered.at &&
    holds(data, unanswered.change)

  const form = useSchemaForm({
    ...options,
    send(values, typed, opened): Promise<Result> {
      const earlier = [opened, ...tries]
      const changes = pickFields(values, changedFields(typed, earlier))
      const change = toChange({ values, changes, earlier })
      setTries([...tries, typed])
      return send(change).catch((error: unknown) => {
        if (isUnanswered(error))
          setUnanswered({ typed, change, at: Date.now() })
        throw error
      })
    },
    tookEffect: () => arrived,
    onDone(result): void {
      onDone(result)
      setSaved(true)
    },
  })

  const { opened } = form
  const typed = useWatch({ control: form.control })
  const edited = changedFields(typed, [unanswered?.typed ?? opened]).length > 0
  const unsure = form.busy || (unanswered !== undefined && !arrived)
  useLeaveGuard(
    !saved && (unsure ? t("form.maybeSaved") : edited && t("form.discardBody"))
  )

  // A form may open from the cache, so it takes newer data until it is touched.
  const outdated =
    !options.draft &&
    !edited &&
    tries.length === 0 &&
    changedFields(options.defaults, [opened]).length > 0
  const reopen = useEffectEvent(() => form.fields.reset(options.defaults))
  useEffect(() => {
    if (outdated) reopen()
  }, [outdated])

  useEffect(() => {
    if (saved && navigation.canGoBack()) navigation.goBack()
  }, [saved, navigation])

  if (!arrived) return form
  return {
    ...form,
    arrived: {
      title: t("arrived.save"),
      body: edited ? t("form.changesNotSent") : undefined,
    },
  }
}
