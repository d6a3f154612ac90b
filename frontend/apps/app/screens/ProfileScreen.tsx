import { useFocusEffect, useNavigation } from "@react-navigation/native"
import { useQueryClient } from "@tanstack/react-query"
import { useCallback, type ReactElement } from "react"
import { Button } from "@/components/base/Button"
import { SettingsIcon } from "@/components/base/icons"
import { Screen } from "@/components/layout/Screen"
import { OwnActions } from "@/components/profile/OwnActions"
import { ProfileView } from "@/components/profile/ProfileView"
import { t } from "@/lib/i18n"
import { meOptions, useMe } from "@/lib/users/me"

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation()
  const client = useQueryClient()
  useFocusEffect(
    useCallback(() => void client.invalidateQueries(meOptions), [client])
  )

  return (
    <Screen
      title={t("tab.Profile")}
      action={
        <Button
          iconOnly
          variant="plain"
          icon={SettingsIcon}
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <ProfileView profile={useMe()} actions={<OwnActions />} />
    </Screen>
  )
}
