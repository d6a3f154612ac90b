import type { Route } from "@react-navigation/native"
import { alertAbout } from "@/lib/push/alertAbout"
import { useLiveUpdates } from "@/lib/push/useLiveUpdates"
import { useMe } from "@/lib/users/me"
import { useTimeZoneSync } from "@/lib/users/useTimeZoneSync"

type MemberServicesProps = { currentRoute(): Route<string> | undefined }

/** What runs in the background for as long as a member is signed in. */
export function MemberServices({ currentRoute }: MemberServicesProps): null {
  const me = useMe()
  useTimeZoneSync()
  useLiveUpdates(event => {
    const params = currentRoute()?.params
    const openId = params && "id" in params ? params.id : undefined
    void Promise.allSettled([alertAbout(event, me.id, openId)])
  })
  return null
}
