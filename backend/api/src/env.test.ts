import { expect, test } from "vitest"
import { readSettings } from "./env"

test("with nothing set, the server is private to this machine", () => {
  expect(readSettings({ PORT: "", DATABASE_URL: " " })).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    publicUrl: "http://localhost:3000",
    databaseUrl: undefined,
    dataDir: ".data",
    trustProxy: false,
  })
})

test("a live server's settings are read", () => {
  const settings = readSettings({
    HOST: "::",
    PUBLIC_URL: "https://People.example.com/",
    SMTP_URL: "smtps://user:secret@mail.example.com:465",
    MAIL_FROM: "Skilled People <people@example.com>",
    TRUST_PROXY: "1",
  })

  expect(settings).toMatchObject({
    host: "::",
    publicUrl: "https://people.example.com",
    mailFrom: "Skilled People <people@example.com>",
    trustProxy: true,
  })
})

test.each([
  ["HOST", { HOST: "http://secret" }],
  ["PORT", { PORT: "secret" }],
  ["PORT", { PORT: "70000" }],
  ["PORT", { PORT: "30.5" }],
  ["PUBLIC_URL", { PUBLIC_URL: "secret.example.com" }],
  ["PUBLIC_URL", { PUBLIC_URL: "http://example.com/secret" }],
  ["DATABASE_URL", { DATABASE_URL: "mysql://user:secret@host/db" }],
  ["SMTP_URL", { SMTP_URL: "secret.example.com:25" }],
  ["SMTP_URL", { PUBLIC_URL: "https://people.example.com" }],
  ["MAIL_FROM", { SMTP_URL: "smtp://user:secret@mail.example.com" }],
  ["MAIL_FROM", { MAIL_FROM: "a@example.com\nBcc: secret@example.com" }],
  ["OPERATOR_EMAIL", { OPERATOR_EMAIL: "secret" }],
  ["TRUST_PROXY", { TRUST_PROXY: "secret" }],
  [
    "TRUST_PROXY",
    {
      PUBLIC_URL: "https://people.example.com",
      SMTP_URL: "smtps://mail.example.com",
      MAIL_FROM: "people@example.com",
    },
  ],
  ["LOG_LEVEL", { LOG_LEVEL: "secret" }],
])("%s is named in one line, without its value: %j", (name, env) => {
  expect(() => readSettings(env)).toThrow(
    new RegExp(`^${name} (must|is required)(?!.*secret).+$`)
  )
})
