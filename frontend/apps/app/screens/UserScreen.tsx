import type { StaticScreenProps } from "@react-navigation/native"
import { usePrefetchInfiniteQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { Screen } from "@/components/layout/Screen"
import { OwnActions } from "@/components/profile/OwnActions"
import { ProfileActions } from "@/components/profile/ProfileActions"
import { ProfileView } from "@/components/profile/ProfileView"
import { DetailLoader } from "@/components/states/DetailLoader"
import { t } from "@/lib/i18n"
import { profileNotesOptions } from "@/lib/notes/query"
import { useMe } from "@/lib/users/me"
import { hasAllSkills, useProfile } from "@/lib/users/query"

type Params = { id: string }

export function UserScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const me = useMe()
  const detail = useProfile(route.params.id)
  // Asked for beside the profile, and not after.
  usePrefetchInfiniteQuery(profileNotesOptions(route.params.id, "received"))
  return (
    <DetailLoader detail={detail} title={t("tab.Profile")}>
      {profile => (
        <Screen title={profile.name}>
          <ProfileView
            profile={profile}
            hasAllSkills={hasAllSkills(detail)}
            actions={
              profile.id === me.id ? (
                <OwnActions />
              ) : (
                <ProfileActions profile={profile} />
              )
            }
          />
        </Screen>
      )}
    </DetailLoader>
  )
}
