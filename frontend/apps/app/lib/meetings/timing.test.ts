import { untilNextChange } from "./timing"

beforeAll(() => jest.useFakeTimers())

const inSeconds = (seconds: number) =>
  new Date(Date.now() + seconds * 1000).toISOString()

function requested(...seconds: number[]) {
  return {
    status: "requested" as const,
    proposed_times: seconds.map(inSeconds),
    scheduled_at: null,
  }
}

test("a meeting is refetched just after its next time passes", () => {
  expect(untilNextChange([requested(-600, 40), requested(20)])).toBe(20_250)
})

test("it is rechecked for a while, in case this clock runs ahead", () => {
  expect(untilNextChange([requested(-5)])).toBe(3000)
  expect(untilNextChange([requested(-600)])).toBe(false)
})

test("a distant time does not overflow the timer", () => {
  expect(untilNextChange([requested(300 * 86_400)])).toBeLessThan(2 ** 31)
})

test("a closed meeting waits for nothing", () => {
  expect(untilNextChange([{ ...requested(20), status: "declined" }])).toBe(
    false
  )
})
