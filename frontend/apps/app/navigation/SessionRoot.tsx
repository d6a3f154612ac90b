import { useIsRestoring, useQuery } from "@tanstack/react-query"
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client"
import { useAtomValue } from "jotai"
import { useEffect, useState, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { ConfirmDialog } from "@/components/layout/ConfirmDialog"
import { OfflineBanner } from "@/components/layout/OfflineBanner"
import { LoadingState } from "@/components/states/LoadingState"
import { useOnline } from "@/lib/api/connection"
import { signOut } from "@/lib/auth/api"
import { invalidateOnWrites } from "@/lib/cache/invalidate"
import { cacheOptionsFor } from "@/lib/cache/persist"
import { createQueryClient } from "@/lib/cache/queryClient"
import { feedOptions } from "@/lib/feed/query"
import { t } from "@/lib/i18n"
import type { SavedSession } from "@/lib/session/state"
import { deviceZone, setAccountZone } from "@/lib/time/zone"
import { MeContext, meOptions, settingUpAtom } from "@/lib/users/me"
import { Navigation } from "./Navigation"

type MemberGateProps = { fromLaunch: boolean }

function MemberGate({ fromLaunch }: MemberGateProps): ReactElement | null {
  const { data: me, error, refetch } = useQuery(meOptions)
  const settingUp = useAtomValue(settingUpAtom)
  const stuck = !useOnline() || error !== null
  if (useIsRestoring()) return null

  if (!me) {
    return (
      <View className="flex-1 justify-center">
        <OfflineBanner withHint />
        <LoadingState error={error} retry={refetch} />
        {stuck && (
          <Button
            variant="plain"
            label={t("settings.signOut")}
            onPress={signOut}
          />
        )}
      </View>
    )
  }

  // An effect would run only after the screens have drawn their times.
  setAccountZone(me.time_zone)

  return (
    <MeContext value={me}>
      <Navigation
        // Drawn times are memoised, and would stay in the account's old zone.
        key={deviceZone() ? undefined : me.time_zone}
        stage={me.profile_complete && !settingUp ? "member" : "setup"}
        fromLaunch={fromLaunch}
      />
    </MeContext>
  )
}

type SessionRootProps = { session: SavedSession | null; fromLaunch: boolean }

/** Mounted afresh for each session, so that nothing of one reaches the next. */
export function SessionRoot({
  session,
  fromLaunch,
}: SessionRootProps): ReactElement {
  const [client] = useState(createQueryClient)
  const [cache] = useState(() => cacheOptionsFor(session))
  useEffect(() => invalidateOnWrites(client), [client])

  // Asked for beside the member, and not after.
  function prefetchFeed(): void {
    if (session) void client.prefetchInfiniteQuery(feedOptions)
  }

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={cache}
      onSuccess={prefetchFeed}
    >
      {session ? (
        <MemberGate fromLaunch={fromLaunch} />
      ) : (
        <Navigation stage="signedOut" fromLaunch={fromLaunch} />
      )}
      <ConfirmDialog />
    </PersistQueryClientProvider>
  )
}
