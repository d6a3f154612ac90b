import { sql } from "drizzle-orm"
import { setTimeout as sleep } from "node:timers/promises"
import { constant, statement } from "../db/statement"
import { type Job, repeat } from "../repeat"
import type { Services } from "../services"
import type { Letter, QueuedMail } from "./letter"
import { writeLinkLetter } from "./link-letters"
import { writeMeetingLetter } from "./meeting-letters"
import { writeNoteLetter } from "./note-letters"
import { writeOfferLetter } from "./offer-letter"
import { openPostbox, type Postbox } from "./postbox"

const POLL_MS = 400
const STOPPING_MS = 3000
const AT_ONCE = 4
/** With pauses that double up to five minutes, about four days. */
const MAX_ATTEMPTS = 1200

// A lease, not a held lock: no transaction waits on a mail server, and a crash only delays.
const claimMails = statement<object, QueuedMail>(
  () => sql`
    update mail_queue set send_after = now() + interval '2 minutes', attempts = attempts + 1
    where id = any (array(
      select id from mail_queue where send_after <= now()
      order by send_after limit ${constant(AT_ONCE)} for update skip locked))
    returning id, kind, user_id, calendar_sequence, attempts,
      coalesce(link_id, meeting_id, note_id, offer_id) as cause`
)

const deleteMail = statement<{ id: string }>(
  p => sql`delete from mail_queue where id = ${p.id}`
)

const postponeMail = statement<{ id: string }>(
  p => sql`
    update mail_queue set send_after = now() + make_interval(secs => least(2 ^ least(attempts - 1, 9), 300))
    where id = ${p.id}`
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
function writeLetter(
  services: Services,
  mail: QueuedMail
): Promise<Letter | undefined> {
  switch (mail.kind) {
    case "link":
      return writeLinkLetter(services, mail)
    case "offer":
      return writeOfferLetter(services, mail)
    case "note":
    case "invitation":
      return writeNoteLetter(services, mail)
    default:
      return writeMeetingLetter(services, mail, mail.kind)
  }
}

/** Only a refusal of the address itself is final; a wrong relay setting can be mended. */
function isUnknownMailbox(error: unknown): boolean {
  const { command, response } = error as { command?: string; response?: string }
  return command === "RCPT TO" && /^5\d\d[ -]5\.1\.[1-3]\b/.test(response ?? "")
}
