import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect } from "react"
import { useFormState, type FieldValues } from "react-hook-form"
import { askToConfirm } from "@/lib/feedback/confirm"
import { t } from "@/lib/i18n"
import type { FormControl } from "./useSchemaForm"

/** Asks before unsaved changes are left behind, and goes back once they are saved. */
export function useLeaveGuard<Typed extends FieldValues, Valid>(
  control: FormControl<Typed, Valid>,
  saved: boolean
): void {
  const navigation = useNavigation()
  const { isDirty } = useFormState({ control })

  usePreventRemove(isDirty && !saved, ({ data }) =>
    askToConfirm({
      title: t("form.discardTitle"),
      body: t("form.discardBody"),
      yes: t("form.discard"),
      no: t("form.keepEditing"),
      onYes: () => navigation.dispatch(data.action),
    })
  )

  useEffect(() => {
    if (saved && navigation.canGoBack()) navigation.goBack()
  }, [saved, navigation])
}
