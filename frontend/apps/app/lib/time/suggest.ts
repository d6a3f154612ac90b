import {
  DAY_MS,
  daysLater,
  fromWallClock,
  hourIn,
  toCalendarDate,
  toWallClock,
} from "./calendar"
import { isKnownZone } from "./zone"

const WORKDAY = { firstHour: 9, lastHour: 17 }
const USUAL_HOUR = 10
/** The viewer's hours that may be suggested, the best first. */
const HOURS = [USUAL_HOUR, 11, 9, 12, 13, 14, 15, 16, 17, 18, 8, 19, 20]

/** Squared, so that two people bend a little before one bends a lot. */
function strain(hour: number): number {
  return Math.max(WORKDAY.firstHour - hour, hour - WORKDAY.lastHour, 0) ** 2
}

/** The next day at HH:MM, or 24 hours on if a clock change skips that. */
function dayAfter(time: number, clock: string): Date {
  const date = daysLater(toCalendarDate(new Date(time)), 1)
  return new Date(fromWallClock(`${date}T${clock}`) || time + DAY_MS)
}

function tomorrowAt(hour: number): Date {
  return dayAfter(Date.now(), `${String(hour).padStart(2, "0")}:00`)
}

function bestForBoth(timeZone: string): Date {
  const strains = HOURS.map(
    hour => strain(hour) + strain(hourIn(timeZone, tomorrowAt(hour)))
  )
  return tomorrowAt(HOURS[strains.indexOf(Math.min(...strains))] ?? USUAL_HOUR)
}

/** A time to start from: a day after the latest one, or tomorrow by day for both people. */
export function suggestTime(times: string[], theirZone: string | null): string {
  const latest = Math.max(...times.map(Date.parse).filter(Boolean))
  if (latest > Date.now()) {
    return dayAfter(latest, toWallClock(latest).slice(11)).toISOString()
  }
  const known = isKnownZone(theirZone)
  return (known ? bestForBoth(theirZone) : tomorrowAt(USUAL_HOUR)).toISOString()
}
