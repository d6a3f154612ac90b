import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText, Heading } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { call } from "@/lib/api/client"
import { useWrite } from "@/lib/api/write"
import { t } from "@/lib/i18n"
import { deviceZone, zoneName } from "@/lib/time/zone"
import { useCacheMe, useMe } from "@/lib/users/me"

/** The account's zone, and the way to take it back from another device. */
export function ZoneSetting(): ReactElement | null {
  const { time_zone: zone } = useMe()
  const here = deviceZone()
  const save = useWrite(
    (time_zone: string) => call("PATCH /me", { body: { time_zone } }),
    { onDone: useCacheMe() }
  )
  if (zone === null) return null

  return (
    <View className="gap-3 border-b border-line p-4">
      <Heading tone="quiet-ink">{t("settings.zone")}</Heading>
      <AppText>{t("settings.zoneInUse", { zone: zoneName(zone) })}</AppText>
      {here !== null && here !== zone && (
        <>
          <Button
            writes
            label={t("settings.switchZone", { zone: zoneName(here) })}
            busy={save.busy}
            onPress={() => save.run(here)}
          />
          <ErrorMessage message={save.error?.message} />
        </>
      )}
    </View>
  )
}
