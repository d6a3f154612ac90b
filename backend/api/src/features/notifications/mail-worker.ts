import { setTimeout as sleep } from "node:timers/promises"
import { openPostbox, type Postbox } from "../../mail/postbox"
import { type Job, repeat } from "../../repeat"
import type { Services } from "../../services"
import { type Claim, claimLinkMail, claimNotice } from "./mail-queue"
import { sendMail } from "./send-mail"

const POLL_MS = 400
const STOPPING_MS = 3000
// Someone is waiting for a link, so it never queues behind a notice.
const LANES = [claimLinkMail, claimNotice]
const SENDERS_PER_LANE = 3

export function startMailWorker(services: Services): Job {
  const postbox = openPostbox(
    services.settings,
    LANES.length * SENDERS_PER_LANE
  )
  const lanes = LANES.map(claim => startLane(services, postbox, claim))
  return {
    async stop() {
      // A hanging mail server must not hold up the exit; its mail stays queued.
      await Promise.race([
        Promise.all(lanes.map(lane => lane.stop())),
        sleep(STOPPING_MS, undefined, { ref: false }),
      ])
      postbox.close()
    },
  }
}

/** A reader has one sender at a time, so a mailbox that stalls holds up only its own mail. */
function startLane(services: Services, postbox: Postbox, claim: Claim): Job {
  const sending = new Map<string, Promise<unknown>>()
  const warn = (err: unknown): void =>
    services.logger.warn({ err }, "the mail queue could not be used")

  async function sendDueMail(stopped: AbortSignal): Promise<void> {
    do {
      const busy = [...sending.keys()]
      const underWay = [...sending.values()]
      const [mail] =
        busy.length < SENDERS_PER_LANE ? await claim(services.db, { busy }) : []
      if (mail) {
        const sent = sendMail(services, postbox, mail).catch(warn)
        sending.set(
          mail.reader,
          sent.then(() => sending.delete(mail.reader))
        )
      } else if (busy.length > 0) {
        await Promise.race([...underWay, sleep(POLL_MS)])
      } else {
        return
      }
    } while (!stopped.aborted)
  }

  const job = repeat(POLL_MS, sendDueMail, warn)
  return {
    async stop() {
      await job.stop()
      await Promise.all(sending.values())
    },
  }
}
