import { ask } from "@/lib/feedback/question"
import { hasDrafts } from "@/lib/storage/drafts"
import { t } from "@/lib/text"
import { signOut } from "./api"

/** Signs out at once, unless that would wipe something typed and not sent. */
export function askToSignOut(): void {
  if (!hasDrafts()) return void signOut()
  ask({
    title: t("settings.signOutTitle"),
    body: t("settings.signOutBody"),
    yes: t("settings.signOut"),
    no: t("settings.staySignedIn"),
    onYes: () => void signOut(),
  })
}
