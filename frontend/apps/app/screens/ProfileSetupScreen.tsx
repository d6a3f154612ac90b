import type { ReactElement } from "react"
import { Button } from "@/components/base/Button"
import { ProfileForm } from "@/components/profile/ProfileForm"
import { askToSignOut } from "@/lib/auth/askToSignOut"
import { t } from "@/lib/i18n"

export function ProfileSetupScreen(): ReactElement {
  return (
    <ProfileForm
      title={t("profileForm.setupTitle")}
      intro={t("profileForm.setupIntro")}
      action={
        <Button
          variant="plain"
          label={t("settings.signOut")}
          onPress={askToSignOut}
        />
      }
    />
  )
}
