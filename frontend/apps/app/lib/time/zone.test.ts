// The device names no zone that it can draw, and its clock is New York's.
import { fromCalendarDate, fromWallClock, toCalendarDate } from "./calendar"
import { formatClock, formatDay } from "./format"
import { suggestTime } from "./suggest"
import { setAccountZone } from "./zone"

beforeAll(() => {
  jest.useFakeTimers({ now: new Date("2027-03-01T17:00:00Z") })
  jest
    .spyOn(jest.requireMock("expo-localization"), "getCalendars")
    .mockReturnValue([{ timeZone: "Etc/Unknown" }])
})

test.each([
  ["Asia/Kathmandu", "18:45 (Kathmandu time)"],
  ["Mars/Olympus", "13:00 (UTC)"],
  [null, "13:00 (UTC)"],
])("with the account in %p, a time reads %p", (zone, text) => {
  setAccountZone(zone)
  expect(formatClock("2027-03-16T13:00:00Z")).toBe(text)
})

test.each([
  ["2027-03-28T00:00", "2027-03-27T23:00:00.000Z"],
  ["2027-03-28T02:30", ""],
  ["2027-03-28T03:00", "2027-03-28T01:00:00.000Z"],
  ["2027-10-31T02:30", "2027-10-31T00:30:00.000Z"],
  ["0002-03-28T03:00", ""],
])("%s, picked with the account in Berlin, is %p", (reading, instant) => {
  setAccountZone("Europe/Berlin")
  expect(fromWallClock(reading)).toBe(instant)
})

test("days are those of the account's zone", () => {
  setAccountZone("Asia/Tokyo")
  expect(toCalendarDate(new Date())).toBe("2027-03-02")
  expect(toCalendarDate(fromCalendarDate("2026-03-01"))).toBe("2026-03-01")
  expect(formatDay("2027-03-01T14:00:00Z", Date.now())).toBe("Yesterday")
  expect(suggestTime([], null)).toBe("2027-03-03T01:00:00.000Z")
})
