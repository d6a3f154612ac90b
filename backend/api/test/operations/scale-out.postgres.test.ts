import { expect, onTestFinished, test } from "vitest"
import { NOTE, requestTo } from "../people"
import { connect } from "../sockets"
import { MAIL_FROM, startSmtp } from "../smtp"
import { createInstallation, PATIENCE } from "./installation"
import { addMembers } from "./members"

async function startTwo(settings, memberCount = 2) {
  const installation = await createInstallation(settings)
  const servers = await Promise.all([
    installation.start(),
    installation.start(),
  ])
  const members = await addMembers(installation, memberCount)
  return { installation, servers, members }
}

test("servers that start together migrate once", async () => {
  const installation = await createInstallation()
  const servers = await Promise.all(
    [1, 2, 3, 4].map(() => installation.start())
  )

  for (const server of servers) await server.as().get("/health")
  expect(
    await installation.rows(
      "select distinct count(*) from drizzle.__drizzle_migrations group by hash"
    )
  ).toEqual([{ count: 1 }])
})

test("events, chat and sign-out reach sockets on the other server", async () => {
  const {
    servers: [one, other],
    members: [ana, ben],
  } = await startTwo()
  const events = await connect(other, ben)

  const meeting = await one.as(ana.token).post("/meetings", requestTo(ben))
  await events.hears({ type: "event", meeting_id: meeting.id })

  const listening = await connect(other, ben, meeting)
  const speaking = await connect(one, ana, meeting)
  speaking.say("Hello from over here")
  await listening.hears({ sender_id: ana.id, text: "Hello from over here" })

  await one.as(ben.token).post("/auth/logout")
  await Promise.all([events.closed, listening.closed])
  expect(await other.as(ben.token).call("GET", "/me")).toMatchObject({
    status: 401,
  })
})

test("limits count what was done on either server", async () => {
  const {
    servers,
    members: [ana, ben],
  } = await startTwo()
  const statusesOf = async (member, ...request) => {
    const calls = Array.from({ length: 16 }, (_, n) =>
      servers[n % 2].as(member?.token).call("POST", ...request)
    )
    return (await Promise.all(calls)).map(({ status }) => status).sort()
  }
  const tenThenRefused = status => [
    ...Array(10).fill(status),
    ...Array(6).fill(429),
  ]

  expect(await statusesOf(ana, "/meetings", requestTo(ben))).toEqual(
    tenThenRefused(200)
  )
  expect(
    await statusesOf(null, "/auth/login", {
      email: ana.email,
      password: "a wrong guess",
    })
  ).toEqual(tenThenRefused(401))
})

test("each mail goes once", async () => {
  const smtp = await startSmtp()
  onTestFinished(smtp.stop)
  const { installation, servers, members } = await startTwo(
    { SMTP_URL: smtp.url, MAIL_FROM },
    40
  )

  await Promise.all(
    members.map((member, n) =>
      servers[n % 2]
        .as(member.token)
        .post("/meetings", requestTo(members.at(n - 1)))
    )
  )

  await expect
    .poll(() => installation.rows("select from mail_queue"), PATIENCE)
    .toEqual([])
  await Promise.all(servers.map(server => server.stop()))
  for (const { email } of members)
    expect(await smtp.mail.to(email)).toHaveLength(1)
})

test("a backup taken under writes restores with its points in order", async () => {
  const { installation, servers, members } = await startTwo({}, 300)
  let isBusy = true
  const writing = (async () => {
    for (let n = 0; isBusy && n < members.length * 5; n++) {
      const from = n % members.length
      await servers[n % 2].as(members[from].token).post("/notes", {
        receiver_id: members.at(from - 1 - Math.floor(n / members.length)).id,
        met_on: "2024-05-06",
        text: NOTE,
        skills: ["slides"],
      })
    }
  })()
  const file = `${installation.folder}/busy.backup`
  expect(await installation.run(["backup", file])).toMatchObject({ code: 0 })
  isBusy = false
  await writing

  const target = await createInstallation()
  expect(await target.run(["restore", file])).toMatchObject({ code: 0 })
  const [{ notes, points }] = await target.rows(
    "select (select count(*) from notes) as notes, sum(points) as points from users"
  )
  expect(notes).toBeGreaterThan(0)
  expect(points).toBe(notes * 12)
})
