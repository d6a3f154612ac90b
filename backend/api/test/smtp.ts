import { simpleParser } from "mailparser"
import { once } from "node:events"
import { SMTPServer } from "smtp-server"
import { afterAll, beforeAll } from "vitest"
import { startApi } from "./api"
import { createMailbox } from "./mailbox"

export const MAIL_FROM = "meetings@people.example"
export const PUBLIC_URL = "https://people.example"

export function refusal(responseCode, text) {
  return Object.assign(new Error(text), { responseCode })
}

/**
 * A mail server on loopback. Each mail also carries its `envelope` recipients and the
 * client's `greeting`. `afterData` may hold back the last answer, or give an error for it.
 */
export async function startSmtp(options = {}) {
  const mails = []
  const smtp = {
    down: false,
    refusals: new Map(),
    tries: [],
    connections: 0,
    afterData: undefined,
  }
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _, answer) {
      smtp.tries.push(address)
      // For a connection that was open when the server went down.
      answer(smtp.down ? refusal(421, "Closing") : smtp.refusals.get(address))
    },
    async onData(stream, session, answer) {
      const envelope = session.envelope.rcptTo.map(to => to.address)
      const greeting = session.hostNameAppearsAs
      mails.push(
        Object.assign(await simpleParser(stream), { envelope, greeting })
      )
      answer(await smtp.afterData?.(envelope[0]))
    },
    ...options,
  })
  server.server.on("connection", () => smtp.connections++)
  // Down, it keeps its port, which another test could otherwise take.
  server.server.on("connection", socket => smtp.down && socket.destroy())
  server.on("error", () => {})
  await once(server.listen(0, "127.0.0.1"), "listening")

  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mail: createMailbox(() => mails),
    stop: () => new Promise(resolve => server.close(resolve)),
  })
}

/** Like `apiForFile`, with mail going over SMTP. */
export function apiWithSmtp() {
  const api = {}
  beforeAll(async () => {
    const smtp = await startSmtp()
    const env = { SMTP_URL: smtp.url, MAIL_FROM, PUBLIC_URL }
    Object.assign(api, await startApi({ env }), { smtp, mail: smtp.mail })
  })
  afterAll(async () => {
    await api.stop()
    await api.smtp.stop()
  })
  return api
}

/** The lines of a mail's calendar file, unfolded. */
export function calendarIn(mail) {
  const file = mail.attachments.find(one =>
    /calendar|ics/.test(one.contentType)
  )
  return (
    file &&
    String(file.content)
      .replace(/\r?\n[ \t]/g, "")
      .split(/\r\n|\r|\n/)
  )
}
