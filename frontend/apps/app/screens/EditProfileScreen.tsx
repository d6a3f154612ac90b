import type { ReactElement } from "react"
import { ProfileForm } from "@/components/profile/ProfileForm"
import { t } from "@/lib/i18n"

export function EditProfileScreen(): ReactElement {
  return <ProfileForm title={t("profile.edit")} />
}
