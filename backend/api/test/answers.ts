import { expect } from "vitest"
import { constraintOf } from "../src/db/failure"

export const idsOf = items => items.map(item => item.id)

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index))

export const atOnce = (count, act) => Promise.all(times(count, act))

/** How often each outcome occurred. */
export function tally(outcomes) {
  const counts = {}
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1
  return counts
}

/** Every item of a list, read page by page. */
export async function readAll(member, path, limit = 50) {
  const base = `${path}${path.includes("?") ? "&" : "?"}limit=${limit}`
  let page = await member.get(base)
  const items = [...page.items]
  while (page.next) {
    page = await member.get(`${base}&cursor=${page.next}`)
    items.push(...page.items)
  }
  return items
}

/** A 429 whose wait is most of the limit's window, since the test just filled it. */
export function expectLimited({ status, body, headers }, windowSeconds) {
  expect({ status, code: body.code }).toEqual({
    status: 429,
    code: "rate_limited",
  })
  const wait = Number(headers.get("retry-after"))
  expect(wait).toBeGreaterThan(Math.max(windowSeconds - 120, 0))
  expect(wait).toBeLessThanOrEqual(windowSeconds + 1)
}

/** The name of the rule by which the database refuses a statement, or "accepted". */
export function ruleAgainst(api, text, ...params) {
  return api.sql(text, ...params).then(
    () => "accepted",
    error => constraintOf(error)?.name ?? error.message
  )
}
