import { askToConfirm } from "@/lib/feedback/confirm"
import { t } from "@/lib/i18n"
import { hasDrafts } from "@/lib/session/drafts"
import { signOut } from "./api"

/** Signs out at once, unless that would wipe something typed and not sent. */
export function askToSignOut(): void {
  if (!hasDrafts()) return void signOut()
  askToConfirm({
    title: t("settings.signOutTitle"),
    body: t("settings.signOutBody"),
    yes: t("settings.signOut"),
    no: t("settings.staySignedIn"),
    onYes: () => void signOut(),
  })
}
