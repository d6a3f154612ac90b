import { usePrefetchInfiniteQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { Screen } from "@/components/layout/Screen"
import { OwnActions } from "@/components/people/OwnActions"
import { ProfileActions } from "@/components/people/ProfileActions"
import { ProfileView } from "@/components/people/ProfileView"
import { Loaded } from "@/components/states/Loaded"
import { profileNotesOptions } from "@/lib/notes/api"
import { t } from "@/lib/text"
import { useProfile } from "@/lib/users/api"
import { useMe } from "@/lib/users/me"
import type { RouteProps } from "@/navigation/routes"

export function UserScreen({ route }: RouteProps<"User">): ReactElement {
  const me = useMe()
  // Asked for beside the profile, and not after.
  usePrefetchInfiniteQuery(profileNotesOptions(route.params.id, "received"))
  return (
    <Loaded detail={useProfile(route.params.id)} title={t("tab.Profile")}>
      {profile => (
        <Screen title={profile.name}>
          <ProfileView
            profile={profile}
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
    </Loaded>
  )
}
