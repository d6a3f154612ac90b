import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  lte,
  sql,
  type SQL,
} from "drizzle-orm"
import { deleteFrom, select, update } from "../../db/builder"
import { NOW } from "../../db/expressions"
import { prepare, type Prepared } from "../../db/prepare"
import { links } from "../auth/tables"
import { invitations } from "../notes/tables"
import { mailQueue } from "./tables"

export type QueuedMail = typeof mailQueue.$inferSelect & { reader: string }

/** Takes the next due mail that is for none of the `busy` readers. */
export type Claim = Prepared<{ busy: string[] }, QueuedMail[]>

const READER = sql<string>`coalesce(
  ${mailQueue.user_id}::text,
  mailbox_of(${select({ email: links.email }).from(links).where(eq(links.id, mailQueue.link_id))}),
  mailbox_of(${select({ email: invitations.email }).from(invitations).where(eq(invitations.note_id, mailQueue.note_id))}),
  '')`

// A lease, not a held lock: no transaction waits on a mail server, and a crash only delays.
function claimWhere(isInLane: SQL): Claim {
  return prepare((p: { busy: string[] }) => {
    const next = select({ id: mailQueue.id })
      .from(mailQueue)
      .where(
        and(
          isInLane,
          lte(mailQueue.send_after, NOW),
          sql`${READER} <> all (${p.busy})`
        )
      )
      .orderBy(mailQueue.send_after)
      .limit(1)
      .for("update", { skipLocked: true })
    return update(mailQueue)
      .set({
        send_after: sql`now() + interval '2 minutes'`,
        attempts: sql`${mailQueue.attempts} + 1`,
      })
      .where(eq(mailQueue.id, next))
      .returning({ ...getTableColumns(mailQueue), reader: READER.as("reader") })
  })
}

export const claimLinkMail = claimWhere(isNotNull(mailQueue.link_id))
export const claimNotice = claimWhere(isNull(mailQueue.link_id))

export const deleteMail = prepare((p: { id: string }) =>
  deleteFrom(mailQueue).where(eq(mailQueue.id, p.id))
)

export const postponeMail = prepare(
  (p: { id: string; refusals: number; seconds: number }) =>
    update(mailQueue)
      .set({
        refusals: p.refusals,
        send_after: sql`now() + make_interval(secs => ${p.seconds})`,
      })
      .where(eq(mailQueue.id, p.id))
)
