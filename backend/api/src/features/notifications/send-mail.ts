import type { Letter } from "../../mail/letter"
import type { Postbox } from "../../mail/postbox"
import { readSmtpFailure, type SmtpFailure } from "../../mail/smtp-failure"
import type { Services } from "../../services"
import { writeLinkLetter } from "../auth/letters"
import { writeMeetingLetter } from "../meetings/letters"
import { writeNoteLetter } from "../notes/letters"
import { writeOfferLetter } from "../queries/letters"
import { deleteMail, postponeMail, type QueuedMail } from "./mail-queue"
import { unsubscribeTokenOf } from "./unsubscribe"

const MINUTE = 60
const HOUR = 60 * MINUTE
/** With pauses that double up to five minutes, about four days. */
const MAX_ATTEMPTS = 1200
/** Few, but far enough apart for an operator to mend a wrong password or relay rule. */
const PAUSES_AFTER_REFUSAL = [MINUTE, HOUR, 24 * HOUR]

/** Sends a claimed mail, and takes it off the queue unless it is to be tried again. */
export async function sendMail(
  services: Services,
  postbox: Postbox,
  mail: QueuedMail
): Promise<void> {
  const { db, logger } = services
  const { id, kind, attempts } = mail
  try {
    await post(services, postbox, mail)
  } catch (err) {
    const smtp = readSmtpFailure(err)
    const seconds = pauseAfter(smtp, mail)
    logger.warn(
      { err, smtp, kind, attempts },
      seconds ? "mail postponed" : "mail dropped"
    )
    if (seconds) {
      const refusals = mail.refusals + Number(smtp.isPermanent)
      await postponeMail(db, { id, refusals, seconds })
      return
    }
  }
  await deleteMail(db, mail)
}

/** In seconds; undefined when it is time to give up. */
function pauseAfter(
  { isPermanent, isMailboxRefused }: SmtpFailure,
  { attempts, refusals }: QueuedMail
): number | undefined {
  if (isMailboxRefused || attempts >= MAX_ATTEMPTS) return undefined
  return isPermanent
    ? PAUSES_AFTER_REFUSAL[refusals]
    : Math.min(2 ** (attempts - 1), 5 * MINUTE)
}

async function post(
  services: Services,
  postbox: Postbox,
  mail: QueuedMail
): Promise<void> {
  const letter = await writeLetter(services, mail)
  if (!letter) return
  if (!letter.optional) return postbox.post({ ...letter, id: mail.id })

  const unsubscribeToken = await unsubscribeTokenOf(services.db, letter.to)
  if (unsubscribeToken)
    await postbox.post({ ...letter, id: mail.id, unsubscribeToken })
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
