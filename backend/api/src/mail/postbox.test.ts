import { readFileSync } from "node:fs"
import { expect, onTestFinished, test } from "vitest"
import { createCertificate, REMOTE_HOST } from "../../test/certificate"
import { scratchFolder } from "../../test/scratch"
import { MAIL_FROM, startSmtp } from "../../test/smtp"
import { readSettings } from "../env"
import { openPostbox } from "./postbox"

const MAIL = {
  id: "1",
  to: "ana@harbor.example",
  subject: "Hello",
  paragraphs: [],
}

test.each([
  [REMOTE_HOST, "without", []],
  [REMOTE_HOST, "with", ["encrypted"]],
  ["127.0.0.1", "without", ["in clear"]],
])(
  "a mail server at %s %s STARTTLS gets the password %j",
  async (host, offer, expected) => {
    const logins = []
    const { key, cert } = createCertificate(scratchFolder())
    const smtp = await startSmtp({
      disabledCommands: offer === "with" ? [] : ["STARTTLS"],
      key: readFileSync(key),
      cert: readFileSync(cert),
      allowInsecureAuth: true,
      onAuth({ username }, { secure }, answer) {
        logins.push(secure ? "encrypted" : "in clear")
        answer(null, { user: username })
      },
    })
    onTestFinished(smtp.stop)
    const SMTP_URL = `smtp://user:secret@${host}:${new URL(smtp.url).port}?tls.rejectUnauthorized=false`
    const postbox = openPostbox(readSettings({ SMTP_URL, MAIL_FROM }), 1)
    onTestFinished(postbox.close)

    await Promise.allSettled([postbox.post(MAIL)])

    expect(logins).toEqual(expected)
    expect(await smtp.mail.to(MAIL.to)).toHaveLength(expected.length)
  }
)
