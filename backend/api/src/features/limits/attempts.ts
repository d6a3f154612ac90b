import { and, eq, sql, type SQL } from "drizzle-orm"
import { deleteFrom, insertInto, select, update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { rateLimited } from "../../http/api-error"
import { hashText } from "../../tokens"
import { rateCounters } from "./tables"

/** Who or what is being tried, and from which IP address. */
type Attempt = { subject: string; ip?: string }

export type Limit = {
  /** Stored with each counter. */
  scope: string
  /** At most an hour, after which counters are swept. */
  minutes: number
  fromOneIp?: number
  fromAll: number
  reason: string
}

type Counter = {
  scope: string
  subject: string
  source: string
  max: number
  minutes: number
}

const { hits } = rateCounters

function isCounter({ subject, scope, source }: Counter): SQL | undefined {
  return and(
    eq(rateCounters.subject, subject),
    eq(rateCounters.scope, scope),
    eq(rateCounters.source, source)
  )
}

const addHit = prepare(({ subject, scope, source, max, minutes }: Counter) => {
  const recent = sql`array(
    select hit from unnest(${hits}) hit where hit > now() - make_interval(mins => ${minutes}))`
  return insertInto(rateCounters)
    .values({ subject, scope, source, hits: sql`array[now()]` })
    .onConflictDoUpdate({
      target: [rateCounters.subject, rateCounters.scope, rateCounters.source],
      set: { hits: sql`${recent} || now()` },
      setWhere: sql`cardinality(${recent}) < ${max}`,
    })
    .returning({ scope: rateCounters.scope })
})

const selectWait = prepare((p: Counter) =>
  select({
    seconds: sql<
      number | null
    >`ceil(extract(epoch from ${hits}[1] + make_interval(mins => ${p.minutes}) - now()))::integer`,
  })
    .from(rateCounters)
    .where(isCounter(p))
)

const removeHit = prepare((p: Counter) =>
  update(rateCounters)
    .set({ hits: sql`${hits}[:cardinality(${hits}) - 1]` })
    .where(isCounter(p))
)

const deleteCounters = prepare((p: { scope: string; subject: string }) =>
  deleteFrom(rateCounters).where(
    and(eq(rateCounters.subject, p.subject), eq(rateCounters.scope, p.scope))
  )
)

export const sweepCounters = prepare(() =>
  deleteFrom(rateCounters).where(sql`now() - interval '1 hour' > all (${hits})`)
)

function countersFor(
  { scope, minutes, fromOneIp, fromAll }: Limit,
  { subject, ip }: Attempt
): Counter[] {
  const all = {
    scope,
    minutes,
    subject: hashText(subject),
    source: "",
    max: fromAll,
  }
  return fromOneIp
    ? [{ ...all, source: hashText(ip ?? ""), max: fromOneIp }, all]
    : [all]
}

/** Counts an attempt, or refuses it. The counters are rows, so all processes share them. */
export async function countAttempt(
  db: Connection,
  limit: Limit,
  attempt: Attempt
): Promise<void> {
  const counters = countersFor(limit, attempt)
  for (const [index, counter] of counters.entries()) {
    const [allowed] = await addHit(db, counter)
    if (allowed) continue
    for (const passed of counters.slice(0, index)) await removeHit(db, passed)
    const [wait] = await selectWait(db, counter)
    throw rateLimited(limit.reason, Math.max(wait?.seconds ?? 1, 1))
  }
}

/** Starts the subject's count afresh, from every IP address. */
export async function forgetAttempts(
  db: Connection,
  { scope }: Limit,
  subject: string
): Promise<void> {
  await deleteCounters(db, { scope, subject: hashText(subject) })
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
      await removeHit(db, counter)
  }
  return right
}
