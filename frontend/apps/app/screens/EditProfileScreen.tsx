import type { ReactElement } from "react"
import { ProfileForm } from "@/components/people/ProfileForm"
import { t } from "@/lib/text"

export function EditProfileScreen(): ReactElement {
  return <ProfileForm title={t("profile.edit")} />
}
