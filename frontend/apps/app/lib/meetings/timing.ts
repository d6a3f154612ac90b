import type { Meeting } from "@skilled-people/shared"

const CLOCK_SLACK_MS = 60_000
const RECHECK_MS = 3000
const LONGEST_WAIT_MS = 3_600_000

type Timed = Pick<Meeting, "status" | "proposed_times" | "scheduled_at">

function decisiveTimes(meeting: Timed): string[] {
  if (meeting.status === "requested") return meeting.proposed_times
  const upcoming = meeting.status === "accepted" && meeting.scheduled_at
  return upcoming ? [upcoming] : []
}

/**
 * How long until a passing time changes what may be done, for which the server
 * sends no event. It rechecks for a while, in case this clock runs ahead.
 */
export function untilNextChange(meetings: Timed[]): number | false {
  const waits = meetings
    .flatMap(decisiveTimes)
    .map(time => Date.parse(time) - Date.now())
    .filter(wait => wait > -CLOCK_SLACK_MS)
    .map(wait => (wait > 0 ? wait + 250 : RECHECK_MS))
  return waits.length > 0 && Math.min(LONGEST_WAIT_MS, ...waits)
}
