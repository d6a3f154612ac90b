import { POINTS } from "@skilled-people/shared"
import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { showToast } from "@/lib/feedback/toast"
import { t } from "@/lib/text"

export function tapForSuccess(): void {
  void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)])
}

export function celebrateClaim(): void {
  tapForSuccess()
  showToast(t("claim.done", { count: POINTS.received }))
}
