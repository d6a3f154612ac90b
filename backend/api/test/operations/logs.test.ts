import { expect, test } from "vitest"
import { NOTE } from "../people"
import { connect } from "../sockets"
import { createInstallation } from "./installation"
import { doCoreJob } from "./members"

test("the log holds no token, password, address or message", async () => {
  const installation = await createInstallation()
  const server = await installation.start()
  const { ana, ben, meeting } = await doCoreJob(installation, server)
  const chat = await connect(server, ana, meeting)
  chat.say("a private word")
  await chat.hears({ text: "a private word" })
  await server.as().call("POST", "/auth/login", {
    ...ana,
    password: "a wrong guess",
  })
  await server.as(ana.token).call("GET", "/search?q=headhunter")
  await server.as(ana.token).call("GET", `/users/${ben.email}`)
  await fetch(`${server.url}/app/sign-in?token=${ana.linkToken}`)
  // A failure whose message quotes what the member wrote.
  await installation.sql("alter table queries add check (title::int > 0)")
  const failure = await server.as(ana.token).call("POST", "/queries", {
    title: "a doubtful title",
    body: "",
    tags: [],
  })
  expect(failure.status).toBe(500)

  const { stdout, stderr } = await server.stop()
  const log = stdout.split("\n").filter(line => line.startsWith("{"))
  expect(log.map(line => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ path: "/meetings/*/accept", status: 200 }),
      expect.objectContaining({
        err: expect.objectContaining({ code: "22P02" }),
      }),
    ])
  )
  for (const secret of [
    ...[ana, ben].flatMap(m => [m.token, m.linkToken, m.password, m.email]),
    ...[
      NOTE,
      "slides",
      "private word",
      "wrong guess",
      "headhunter",
      "doubtful",
    ],
    "127.0.0.1",
  ]) {
    expect(log.join("\n") + stderr).not.toContain(secret)
  }
})
