import { and, desc, eq, lt, sql, type SQL } from "drizzle-orm"
import { deleteFrom, select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { NOW } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { rateLimited } from "../../http/api-error"
import { limitUses } from "./tables"

/** Who or what is being tried, and from which IP address. */
type Attempt = { subject: string; ip?: string }

export type Limit = {
  /** Stored with each use. */
  scope: string
  minutes: number
  fromOneIp?: number
  fromAll: number
  reason: string
}

type Counted = { scope: string; subject: string }
type Counter = Counted & { source: string; max: number; minutes: number }

function isUseBy({ scope, subject }: Counted): SQL | undefined {
  return and(
    eq(limitUses.subject, sql`hash_text(${subject})`),
    eq(limitUses.scope, scope)
  )
}

const tryUse = prepare(({ scope, subject, source, max, minutes }: Counter) =>
  select({ wait: sql<number | null>`seconds` }).from(
    sql`try_limit(${scope}, ${subject}, ${source}, ${max}, make_interval(mins => ${minutes})) seconds`
  )
)

// Uses have no key: one is as good as another.
const takeBackUse = prepare((p: Counter) => {
  const latest = select({ row: sql`ctid` })
    .from(limitUses)
    .where(and(isUseBy(p), eq(limitUses.source, sql`hash_text(${p.source})`)))
    .orderBy(desc(limitUses.expires_at))
    .limit(1)
    .for("update", { skipLocked: true })
  return deleteFrom(limitUses).where(eq(sql`ctid`, latest))
})

const deleteUses = prepare((p: Counted) =>
  deleteFrom(limitUses).where(isUseBy(p))
)

export const sweepLimitUses = prepare(() =>
  deleteFrom(limitUses).where(lt(limitUses.expires_at, NOW))
)

function countersFor(
  { scope, minutes, fromOneIp, fromAll }: Limit,
  { subject, ip }: Attempt
): Counter[] {
  const all = { scope, minutes, subject, source: "", max: fromAll }
  return fromOneIp && ip ? [{ ...all, source: ip, max: fromOneIp }, all] : [all]
}

/** Counts an attempt, or refuses it. Uses are rows, so all processes share them. */
export async function countAttempt(
  db: Connection,
  limit: Limit,
  attempt: Attempt
): Promise<void> {
  const counters = countersFor(limit, attempt)
  for (const [index, counter] of counters.entries()) {
    const [use] = await tryUse(db, counter)
    if (!use?.wait) continue
    for (const passed of counters.slice(0, index)) await takeBackUse(db, passed)
    throw rateLimited(limit.reason, use.wait)
  }
}

/** Starts the subject's count afresh, from every IP address. */
export async function forgetAttempts(
  db: Connection,
  { scope }: Limit,
  subject: string
): Promise<void> {
  await deleteUses(db, { scope, subject })
}

/** Only wrong guesses count. Counting first keeps parallel guesses within the limit. */
export async function limitGuesses(
  db: Connection,
  limit: Limit,
  attempt: Attempt,
  guess: () => Promise<boolean>
): Promise<boolean> {
  await countAttempt(db, limit, attempt)
  const right = await guess()
  if (right) {
    for (const counter of countersFor(limit, attempt))
      await takeBackUse(db, counter)
  }
  return right
}
