import { askToConfirm } from "@/lib/feedback/confirm"
import { t } from "@/lib/i18n"

export function askToDiscard(body: string, onYes: () => void): void {
  askToConfirm({
    title: t("form.discardTitle"),
    body,
    yes: t("form.discard"),
    no: t("form.keepEditing"),
    onYes,
  })
}
