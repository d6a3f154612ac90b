// The viewer is in New York, on a 24-hour clock.
import {
  fromCalendarDate,
  fromWallClock,
  toCalendarDate,
  toWallClock,
} from "./calendar"
import { formatAge, formatCalendarDate, formatForOther } from "./format"
import { suggestTime } from "./suggest"

const inZone = (timeZone: string | null) => ({ name: "Lena", timeZone })

beforeAll(() => jest.useFakeTimers({ now: new Date("2027-03-01T17:00:00Z") }))

test("a time beyond the clock change is read by the clock of that day", () => {
  const instant = fromWallClock("2027-03-16T09:00")
  expect(instant).toBe("2027-03-16T13:00:00.000Z")
  expect(toWallClock(instant)).toBe("2027-03-16T09:00")
  expect(formatForOther(instant, inZone("Europe/Berlin"))).toBe(
    "14:00 for Lena"
  )
})

test.each(["2027-03-14T02:30", "", "2027-03-16T"])(
  "%p is no instant",
  reading => {
    expect(fromWallClock(reading)).toBe("")
  }
)

test("the other person's time names the weekday when their date differs", () => {
  expect(
    formatForOther("2027-03-16T22:00:00Z", inZone("Asia/Kathmandu"))
  ).toMatch(/^\D+0?3:45 for Lena$/)
})

test.each(["America/Toronto", "Mars/Olympus", null])(
  "no second time is shown for %p",
  zone => {
    expect(formatForOther("2027-03-16T13:00:00Z", inZone(zone))).toBeNull()
  }
)

test("a suggested time keeps its hour across the clock change", () => {
  expect(
    toWallClock(
      suggestTime([fromWallClock("2027-03-13T18:00"), ""], "Asia/Tokyo")
    )
  ).toBe("2027-03-14T18:00")
})

test.each([
  ["America/Toronto", "10:00"],
  ["Europe/Berlin", "10:00"],
  ["America/Los_Angeles", "12:00"],
  ["Pacific/Honolulu", "14:00"],
  ["Asia/Kolkata", "08:00"],
  ["Asia/Tokyo", "18:00"],
  ["Australia/Sydney", "17:00"],
  ["Mars/Olympus", "10:00"],
  [null, "10:00"],
])("the first time suggested with someone in %s is %s", (zone, time) => {
  expect(toWallClock(suggestTime([], zone))).toBe(`2027-03-02T${time}`)
})

test("a calendar date does not shift with the zone", () => {
  expect(formatCalendarDate("2026-03-01")).toBe(
    new Date(2026, 2, 1).toLocaleDateString(undefined, {
      day: "numeric",
      month: "short",
      year: "numeric",
    })
  )
  expect(toCalendarDate(fromCalendarDate("2026-03-01"))).toBe("2026-03-01")
})

test.each([
  ["2027-03-01T17:00:20Z", "Just now"],
  ["2027-03-01T16:01:00Z", "59 min ago"],
  ["2027-03-01T15:00:00Z", "2 h ago"],
  ["2027-02-28T06:00:00Z", "Yesterday"],
])("%s reads as %s", (instant, text) => {
  expect(formatAge(instant, Date.now())).toBe(text)
})
