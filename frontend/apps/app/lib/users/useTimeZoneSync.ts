import { useEffect } from "react"
import { call } from "@/lib/api/client"
import { useOnline } from "@/lib/api/connection"
import { deviceTimeZone } from "@/lib/time/format"
import { useMe } from "./me"

/** Tells the server this device's zone, so that others see the member's local time. */
export function useTimeZoneSync(): void {
  const { time_zone } = useMe()
  const online = useOnline()
  const differs = time_zone !== deviceTimeZone()

  useEffect(() => {
    if (!online || !differs) return
    void Promise.allSettled([
      call("PATCH /me", { body: { time_zone: deviceTimeZone() } }),
    ])
  }, [online, differs])
}
