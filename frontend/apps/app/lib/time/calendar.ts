import { deviceZone, viewerZone } from "./zone"

const MINUTE = 60_000
export const DAY_MS = 24 * 60 * MINUTE

const clocks = new Map<string, Intl.DateTimeFormat>()

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hourCycle: "h23",
    })
  clocks.set(timeZone, clock)
  return clock
}

/** How far a zone's clock is ahead of UTC at that time, in milliseconds. */
function offsetIn(timeZone: string, time: number): number {
  const reading = clockOf(timeZone).format(time)
  const [month = 1, day, year = 0, hour, minute] = reading
    .split(/\D+/)
    .map(Number)
  return (
    Date.UTC(year, month - 1, day, hour, minute) -
    Math.floor(time / MINUTE) * MINUTE
  )
}

function offsetAt(time: number): number {
  return deviceZone()
    ? -new Date(time).getTimezoneOffset() * MINUTE
    : offsetIn(viewerZone(), time)
}

export function hourIn(timeZone: string, date: Date): number {
  const time = date.getTime()
  return new Date(time + offsetIn(timeZone, time)).getUTCHours()
}

/** What the viewer's clock reads at an instant, as YYYY-MM-DDTHH:MM. */
export function toWallClock(instant: string | number | Date): string {
  const time = new Date(instant).getTime()
  return new Date(time + offsetAt(time)).toISOString().slice(0, 16)
}

/** The instant, or "" for a reading that is incomplete or that a clock change skips. */
export function fromWallClock(reading: string): string {
  const asUtc = Date.parse(`${reading}Z`)
  if (Number.isNaN(asUtc)) return ""
  // Near a clock change, either the offset before it or the one after applies.
  const instant = [asUtc - DAY_MS, asUtc + DAY_MS]
    .map(near => new Date(asUtc - offsetAt(near)).toISOString())
    .find(candidate => toWallClock(candidate) === reading.slice(0, 16))
  return instant ?? ""
}

/** The date on the viewer's calendar, as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  return toWallClock(date).slice(0, 10)
}

/** About noon, because a clock change can skip midnight. */
export function fromCalendarDate(date: string): Date {
  const noon = Date.parse(`${date}T12:00Z`)
  return new Date(noon - offsetAt(noon))
}

/** Takes and gives YYYY-MM-DD. */
export function daysLater(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10)
}
