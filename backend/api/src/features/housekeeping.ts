import { type Job, repeat } from "../repeat"
import type { Services } from "../services"
import { sweepLinks } from "./auth/links"
import { sweepSessions } from "./auth/sessions"
import { sweepLimitUses } from "./limits/attempts"

const EVERY_MS = 10 * 60 * 1000

export function startHousekeeping({ db, logger }: Services): Job {
  return repeat(
    EVERY_MS,
    () =>
      Promise.all(
        [sweepSessions, sweepLinks, sweepLimitUses].map(sweep => sweep(db, {}))
      ),
    err => logger.warn({ err }, "housekeeping failed")
  )
}
