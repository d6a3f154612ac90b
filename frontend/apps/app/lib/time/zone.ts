import { isTimeZone } from "@skilled-people/shared"
import { getCalendars } from "expo-localization"
import { t } from "@/lib/i18n"

// Checking a zone builds a formatter, which is slow.
const checked = new Map<string, boolean>()

export function isKnownZone(zone: string | null): zone is string {
  if (!zone) return false
  const known = checked.get(zone) ?? isTimeZone(zone)
  checked.set(zone, known)
  return known
}

let device: { zone: string | null; readAt: number } = { zone: null, readAt: 0 }
let accountZone: string | null = null

/** Null on a device that knows no zone, or names one that it cannot draw. */
export function deviceZone(): string | null {
  // Asking the device is slow, so one answer serves all the times drawn within a second.
  if (Math.abs(Date.now() - device.readAt) > 1000) {
    device = { zone: getCalendars()[0].timeZone, readAt: Date.now() }
  }
  return isKnownZone(device.zone) ? device.zone : null
}

export function setAccountZone(zone: string | null): void {
  accountZone = zone
}

/** The zone in which times are shown and picked. */
export function viewerZone(): string {
  return deviceZone() ?? (isKnownZone(accountZone) ? accountZone : "UTC")
}

export function zoneName(zone: string = viewerZone()): string {
  const city = zone.replace(/.*\//, "").replace(/_/g, " ")
  return city === "UTC" ? city : t("time.zone", { city })
}
