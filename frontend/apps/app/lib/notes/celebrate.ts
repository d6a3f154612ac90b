import { POINTS } from "@skilled-people/shared"
import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/i18n"

export function playSuccessHaptic(): void {
  void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)])
}

export function celebrateClaim(): void {
  playSuccessHaptic()
  showToast(t("claim.done", { count: POINTS.received }))
}
