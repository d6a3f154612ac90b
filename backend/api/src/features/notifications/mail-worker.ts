import { eq, lte, sql } from "drizzle-orm"
import { setTimeout as sleep } from "node:timers/promises"
import { deleteFrom, select, update } from "../../db/builder"
import { isAnyOf, NOW } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import type { Letter } from "../../mail/letter"
import { openPostbox, type Postbox } from "../../mail/postbox"
import { type Job, repeat } from "../../repeat"
import type { Services } from "../../services"
import { writeLinkLetter } from "../auth/letters"
import { writeMeetingLetter } from "../meetings/letters"
import { writeNoteLetter } from "../notes/letters"
import { writeOfferLetter } from "../queries/letters"
import { mailQueue } from "./tables"

const POLL_MS = 400
const STOPPING_MS = 3000
const AT_ONCE = 4
/** With pauses that double up to five minutes, about four days. */
const MAX_ATTEMPTS = 1200

type QueuedMail = typeof mailQueue.$inferSelect

// A lease, not a held lock: no transaction waits on a mail server, and a crash only delays.
const claimMails = prepare(() => {
  const due = select({ id: mailQueue.id })
    .from(mailQueue)
    .where(lte(mailQueue.send_after, NOW))
    .orderBy(mailQueue.send_after)
    .limit(AT_ONCE)
    .for("update", { skipLocked: true })
  return update(mailQueue)
    .set({
      send_after: sql`now() + interval '2 minutes'`,
      attempts: sql`${mailQueue.attempts} + 1`,
    })
    .where(isAnyOf(mailQueue.id, due))
    .returning()
})

const deleteMail = prepare((p: { id: string }) =>
  deleteFrom(mailQueue).where(eq(mailQueue.id, p.id))
)

const postponeMail = prepare((p: { id: string }) =>
  update(mailQueue)
    .set({
      send_after: sql`now() + make_interval(secs => least(2 ^ least(${mailQueue.attempts} - 1, 9), 300))`,
    })
    .where(eq(mailQueue.id, p.id))
)

export function startMailWorker(services: Services): Job {
  const { db, logger, settings } = services
  const postbox = openPostbox(settings)

  async function sendDueMail(stopped: AbortSignal): Promise<void> {
    let mails: QueuedMail[]
    do {
      mails = await claimMails(db, {})
      await Promise.all(mails.map(mail => sendMail(services, postbox, mail)))
    } while (mails.length === AT_ONCE && !stopped.aborted)
  }

  const job = repeat(POLL_MS, sendDueMail, err =>
    logger.warn({ err }, "the mail queue could not be read")
  )
  return {
    async stop() {
      // A hanging mail server must not hold up the exit; its mail stays queued.
      await Promise.race([
        job.stop(),
        sleep(STOPPING_MS, undefined, { ref: false }),
      ])
      postbox.close()
    },
  }
}

async function sendMail(
  services: Services,
  postbox: Postbox,
  mail: QueuedMail
): Promise<void> {
  const { db, logger } = services
  try {
    const letter = await writeLetter(services, mail)
    if (letter) await postbox.post(mail.id, letter)
  } catch (err) {
    const givingUp = isUnknownMailbox(err) || mail.attempts >= MAX_ATTEMPTS
    logger.warn(
      { err, kind: mail.kind, attempts: mail.attempts },
      givingUp ? "mail dropped" : "mail postponed"
    )
    if (!givingUp) {
      await postponeMail(db, mail)
      return
    }
  }
  await deleteMail(db, mail)
}

/** Undefined when there is nothing to say any more, or the reader turned mail off. */
async function writeLetter(
  services: Services,
  mail: QueuedMail
): Promise<Letter | undefined> {
  const cause = mail.link_id ?? mail.meeting_id ?? mail.note_id ?? mail.offer_id
  if (!cause) return undefined
  const occasion = { ...mail, cause }
  switch (mail.kind) {
    case "link":
      return writeLinkLetter(services, occasion)
    case "offer":
      return writeOfferLetter(services, occasion)
    case "note":
    case "invitation":
      return writeNoteLetter(services, occasion, mail.kind)
    default:
      return writeMeetingLetter(services, occasion, mail.kind)
  }
}

/** Only a refusal of the address itself is final; a wrong relay setting can be mended. */
function isUnknownMailbox(error: unknown): boolean {
  const { command, response } = error as { command?: string; response?: string }
  return command === "RCPT TO" && /^5\d\d[ -]5\.1\.[1-3]\b/.test(response ?? "")
}
