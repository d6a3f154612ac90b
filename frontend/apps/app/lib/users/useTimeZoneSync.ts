import { useEffect } from "react"
import { call } from "@/lib/api/client"
import { useOnline } from "@/lib/api/connection"
import { currentSession } from "@/lib/session/state"
import { storageOf } from "@/lib/session/storage"
import { deviceZone } from "@/lib/time/zone"
import { useMe } from "./me"

const REPORTED = "reported-zone"

async function reportOnce(
  zone: string,
  accountZone: string | null
): Promise<void> {
  const session = currentSession()
  if (!session) return
  const storage = storageOf(session)
  if ((await storage.getItem(REPORTED)) === zone) return
  if (zone !== accountZone) {
    await call("PATCH /me", { body: { time_zone: zone } })
  }
  await storage.setItem(REPORTED, zone)
}

/**
 * Tells the server this device's zone, so that others see the member's local time.
 * It does so only on signing in and on travelling, or two devices would overrule each other without end.
 */
export function useTimeZoneSync(): void {
  const { time_zone: accountZone } = useMe()
  const online = useOnline()
  const zone = deviceZone()

  useEffect(() => {
    if (online && zone) void Promise.allSettled([reportOnce(zone, accountZone)])
  }, [online, zone, accountZone])
}
