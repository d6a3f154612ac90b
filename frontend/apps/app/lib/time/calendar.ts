const pad = (number: number, width = 2): string =>
  String(number).padStart(width, "0")

/** The date on the viewer's calendar, as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
}

/** Noon, because a clock change can skip midnight. */
export function fromCalendarDate(date: string): Date {
  return new Date(`${date}T12:00`)
}

/** What the viewer's clock reads at an instant, as YYYY-MM-DDTHH:MM. */
export function toWallClock(instant: string): string {
  const date = new Date(instant)
  return `${toCalendarDate(date)}T${pad(date.getHours())}:${pad(date.getMinutes())}`
}

/** The instant, or "" for a reading that is incomplete or that a clock change skips. */
export function fromWallClock(reading: string): string {
  const instant = new Date(reading).toJSON() as string | null
  return instant && toWallClock(instant) === reading.slice(0, 16) ? instant : ""
}

export function daysLater(date: Date, days: number): Date {
  const later = new Date(date)
  later.setDate(later.getDate() + days)
  return later
}
