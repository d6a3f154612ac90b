import { sql } from "drizzle-orm"
import { SESSION_IS_LIVE } from "../auth/sessions"
import { type Job, repeat } from "../repeat"
import type { Services } from "../services"
import { statement } from "./statement"

const EVERY_MS = 10 * 60 * 1000

// An expired link waits a day, in case its mail is still queued behind a dead server.
const sweep = statement<object>(
  () => sql`
    with lapsed as (delete from sessions where not ${SESSION_IS_LIVE}),
      expired as (delete from links where expires_at < now() - interval '24 hours')
    delete from rate_counters where now() - interval '1 hour' > all (hits)`
)

export function startHousekeeping({ db, logger }: Services): Job {
  return repeat(
    EVERY_MS,
    () => sweep(db, {}),
    err => logger.warn({ err }, "housekeeping failed")
  )
}
