import { getCalendars } from "expo-localization"
import { t } from "@/lib/i18n"
import { daysLater, toCalendarDate, toWallClock } from "./calendar"
import { deviceZone, isKnownZone, viewerZone, zoneName } from "./zone"

const MINUTE = 60_000
const HOUR = 60 * MINUTE

// A phone has a setting for this; a browser has only its language.
const uses24Hours =
  getCalendars()[0].uses24hourClock ??
  !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
    .hour12
const CLOCK = {
  hour: uses24Hours ? "2-digit" : "numeric",
  minute: "2-digit",
  hourCycle: uses24Hours ? "h23" : "h12",
} as const
const DAY = { weekday: "short", day: "numeric", month: "short" } as const

const STYLES = {
  clock: CLOCK,
  weekdayClock: { weekday: "short", ...CLOCK },
  day: DAY,
  dayOfYear: { day: "numeric", month: "short", year: "numeric" },
  moment: { ...DAY, ...CLOCK },
  momentOfYear: { ...DAY, year: "numeric", ...CLOCK },
} satisfies Record<string, Intl.DateTimeFormatOptions>

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>()

function format(
  style: keyof typeof STYLES,
  instant: string,
  timeZone = viewerZone()
): string {
  const key = `${style} ${timeZone}`
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone })
  formatters.set(key, formatter)
  return formatter.format(new Date(instant))
}

function isThisYear(instant: string): boolean {
  return toWallClock(instant).startsWith(toWallClock(Date.now()).slice(0, 4))
}

/** Names the zone wherever it may not be that of the device's own clock. */
function withZone(time: string): string {
  return deviceZone() ? time : t("time.inZone", { time, zone: zoneName() })
}

export function formatClock(instant: string): string {
  return withZone(format("clock", instant))
}

export function formatMoment(instant: string): string {
  return withZone(
    format(isThisYear(instant) ? "moment" : "momentOfYear", instant)
  )
}

export function formatDate(instant: string): string {
  return format(isThisYear(instant) ? "day" : "dayOfYear", instant)
}

/** A YYYY-MM-DD date, which reads the same in every zone. */
export function formatCalendarDate(date: string): string {
  return format("dayOfYear", `${date}T12:00:00Z`, "UTC")
}

export function formatDay(instant: string, now: number): string {
  const day = toCalendarDate(new Date(instant))
  const today = toCalendarDate(new Date(now))
  if (day === today) return t("time.today")
  if (day === daysLater(today, -1)) return t("time.yesterday")
  return formatDate(instant)
}

export function formatAge(instant: string, now: number): string {
  const age = now - Date.parse(instant)
  if (age < MINUTE) return t("time.justNow")
  if (age < HOUR) return t("time.minutes", { count: Math.floor(age / MINUTE) })
  if (age < 24 * HOUR) return t("time.hours", { count: Math.floor(age / HOUR) })
  return formatDay(instant, now)
}

export type OtherClock = { name: string; timeZone: string | null }

/** "18:00 for Lena", with the weekday if hers differs. Null if the clocks agree. */
export function formatForOther(
  instant: string,
  { name, timeZone }: OtherClock
): string | null {
  if (!instant || !isKnownZone(timeZone)) return null
  const agreesOn = (style: keyof typeof STYLES): boolean =>
    format(style, instant, timeZone) === format(style, instant)
  if (agreesOn("moment")) return null
  const style = agreesOn("day") ? "clock" : "weekdayClock"
  return t("time.forOther", { time: format(style, instant, timeZone), name })
}
