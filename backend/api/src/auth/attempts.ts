import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { rateLimited } from "../http/api-error"
import { hashText } from "./tokens"

/** Who or what is being tried, and from which IP address. */
type Attempt = { subject: string; ip?: string }

type Limit = {
  minutes: number
  fromOneIp?: number
  fromAll: number
  reason: string
}

const LIMITS = {
  auth_calls: {
    minutes: 10,
    fromAll: 600,
    reason: "Too many sign-in attempts from your network.",
  },
  // Looser from all addresses together, so that a stranger cannot easily lock someone out.
  wrong_passwords: {
    minutes: 15,
    fromOneIp: 10,
    fromAll: 100,
    reason: "Too many wrong passwords.",
  },
  link_mails: {
    minutes: 60,
    fromOneIp: 5,
    fromAll: 20,
    reason: "We have sent several mails to this address.",
  },
  // Each change mails someone.
  meeting_changes: {
    minutes: 60,
    fromAll: 10,
    reason: "You have changed this meeting many times.",
  },
  wrong_codes: { minutes: 15, fromAll: 10, reason: "Too many wrong codes." },
} satisfies Record<string, Limit>

type Scope = keyof typeof LIMITS
type Counter = {
  scope: Scope
  subject: string
  source: string
  max: number
  minutes: number
}

const addHit = statement<Counter, object>(p => {
  const recent = sql`array(
    select hit from unnest(counter.hits) hit
    where hit > now() - make_interval(mins => ${p.minutes}))`
  return sql`
    insert into rate_counters as counter (scope, subject, source, hits)
    values (${p.scope}, ${p.subject}, ${p.source}, array[now()])
    on conflict (subject, scope, source) do update set hits = ${recent} || now()
    where cardinality(${recent}) < ${p.max}
    returning true`
})

const selectWait = statement<Counter, { seconds: number | null }>(
  p => sql`
    select ceil(extract(epoch from hits[1] + make_interval(mins => ${p.minutes}) - now()))::integer as seconds
    from rate_counters where (subject, scope, source) = (${p.subject}, ${p.scope}, ${p.source})`
)

const removeHit = statement<Counter>(
  p => sql`
    update rate_counters set hits = hits[:cardinality(hits) - 1]
    where (subject, scope, source) = (${p.subject}, ${p.scope}, ${p.source})`
)

function countersFor(scope: Scope, { subject, ip }: Attempt): Counter[] {
  const { minutes, fromOneIp, fromAll }: Limit = LIMITS[scope]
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
  scope: Scope,
  attempt: Attempt
): Promise<void> {
  const counters = countersFor(scope, attempt)
  for (const [index, counter] of counters.entries()) {
    const [allowed] = await addHit(db, counter)
    if (allowed) continue
    for (const passed of counters.slice(0, index)) await removeHit(db, passed)
    const [wait] = await selectWait(db, counter)
    throw rateLimited(LIMITS[scope].reason, Math.max(wait?.seconds ?? 1, 1))
  }
}

/** Only wrong guesses count. Counting first keeps parallel guesses within the limit. */
export async function limitGuesses(
  db: Connection,
  scope: Scope,
  attempt: Attempt,
  guess: () => Promise<boolean>
): Promise<boolean> {
  await countAttempt(db, scope, attempt)
  const right = await guess()
  if (right) {
    for (const counter of countersFor(scope, attempt))
      await removeHit(db, counter)
  }
  return right
}
