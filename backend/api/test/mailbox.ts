import { simpleParser } from "mailparser"
import { readdir, readFile } from "node:fs/promises"
import { join } from "node:path"
import { vi } from "vitest"

/** Reads mail from `read`, which gives everything delivered so far, oldest first. */
export function createMailbox(read) {
  const taken = new Set()
  const to = async address =>
    (await read()).filter(mail => mail.to.value[0].address === address)

  return {
    to,
    /** Waits for a mail to the address that no earlier call returned. */
    next: (address, subject = /./) =>
      vi.waitFor(
        async () => {
          const mail = (await to(address)).find(
            mail => !taken.has(mail) && subject.test(mail.subject)
          )
          if (!mail) throw new Error(`No mail ${subject} to ${address}`)
          taken.add(mail)
          return mail
        },
        { timeout: 30_000, interval: 30 }
      ),
  }
}

export function outboxOf(dataDir) {
  const folder = join(dataDir, "outbox")
  const parsed = new Map()
  return createMailbox(async () => {
    const names = await readdir(folder).catch(() => [])
    for (const name of names.filter(name => name.endsWith(".eml")).sort()) {
      if (!parsed.has(name)) {
        parsed.set(name, readFile(join(folder, name)).then(simpleParser))
      }
    }
    return Promise.all(parsed.values())
  })
}

export function linkIn(mail) {
  const link = mail.text.match(/^https?:\S+\/app\/\S+$/m)?.[0]
  return link && new URL(link)
}

export function tokenIn(mail) {
  return linkIn(mail)?.searchParams.get("token")
}

/** Waits until all due mail has left, after which an absent mail is proof. */
export function mailSettled(api) {
  return vi.waitFor(
    async () => {
      const due = await api.sql(
        "select kind from mail_queue where send_after <= now() or attempts > 0"
      )
      if (due.length > 0) throw new Error(`Queued: ${JSON.stringify(due)}`)
    },
    { timeout: 60_000, interval: 30 }
  )
}

export async function subjectsTo(api, address) {
  await mailSettled(api)
  return (await api.mail.to(address)).map(mail => mail.subject)
}
