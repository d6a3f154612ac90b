import postgres from "postgres"
import { expect, onTestFinished, test } from "vitest"
import { atOnce, tally } from "../answers"
import { startRelay } from "../relay"
import { createInstallation, PATIENCE } from "./installation"
import { addMembers, signUp } from "./members"

const save = (server, { token }) =>
  server
    .as(token)
    .outcome("PUT", "/users/me", { name: "Renamed", skills: ["slides"] })

test.each([
  ["one member", 1],
  ["many members", 12],
])(
  "saves by %s that wait for locked rows end in 503, and others go on",
  async (_, count) => {
    const installation = await createInstallation()
    const server = await installation.start()
    const [other, ...locked] = await addMembers(installation, 1 + count)
    const sql = postgres(installation.databaseUrl)
    onTestFinished(() => sql.end())

    await sql.begin(async holder => {
      await holder`select from users where id <> ${other.id} for update`
      let ended = 0
      const saves = atOnce(12, n =>
        save(server, locked[n % count]).finally(() => ended++)
      )
      await expect
        .poll(
          () =>
            sql`select from pg_stat_activity where usename = user and wait_event_type = 'Lock' offset 2`,
          PATIENCE
        )
        .not.toHaveLength(0)

      await server.as().get("/health")
      await server.as(other.token).get("/feed")
      if (count === 1) expect(await save(server, other)).toBe("200")
      expect(ended).toBe(0)
      expect(tally(await saves)).toEqual({ "503 unavailable": 12 })
    })
    expect(
      await sql`select from users where name = 'Renamed' and id <> ${other.id}`
    ).toHaveLength(0)
    expect(await save(server, locked[0])).toBe("200")
  }
)

test("a locked member's sign-ins and unsubscribes leave connections for others", async () => {
  const installation = await createInstallation()
  const server = await installation.start()
  const { id, email, password } = await signUp(
    server,
    "ana@harbor.example",
    "tide pool lantern"
  )
  const sql = postgres(installation.databaseUrl)
  onTestFinished(() => sql.end())
  await sql`insert into unsubscribe_tokens (token, user_id) values ('mailed', ${id})`

  await sql.begin(async holder => {
    await holder`select from users for update`
    let outcomes
    let mostWaiting = 0
    void atOnce(16, n =>
      n % 2
        ? server.as().outcome("POST", "/auth/login", { email, password })
        : server.as().outcome("POST", "/app/unsubscribe?token=mailed")
    ).then(all => (outcomes = tally(all)))

    await expect
      .poll(async () => {
        const waiting =
          await sql`select from pg_stat_activity where usename = user and wait_event in ('tuple', 'transactionid')`
        mostWaiting = Math.max(mostWaiting, waiting.length)
        return outcomes
      }, PATIENCE)
      .toEqual({ "503 unavailable": 16 })
    expect(mostWaiting).toBeLessThanOrEqual(6)
  })
})

test("a frozen database gives 503, and all works once it thaws", async () => {
  const installation = await createInstallation()
  const relay = await startRelay(installation.databaseUrl)
  const server = await installation.start({ DATABASE_URL: relay.url })
  const [ana] = await addMembers(installation, 1)
  const askAll = () =>
    Promise.all([
      server.as().outcome("GET", "/health"),
      server.as(ana.token).outcome("GET", "/feed"),
      save(server, ana),
    ])

  relay.isFrozen = true
  expect(tally((await atOnce(10, askAll)).flat())).toEqual({
    "503 unavailable": 30,
  })
  relay.isFrozen = false
  await expect.poll(askAll, PATIENCE).toEqual(["200", "200", "200"])
})

test("a read-only database is not healthy, and still serves reads", async () => {
  const installation = await createInstallation()
  const [ana] = await addMembers(installation, 1)
  await installation.sql(
    "alter role current_user set default_transaction_read_only = on"
  )
  const server = await installation.start()

  expect(await server.as().outcome("GET", "/health")).toBe("503 unavailable")
  expect(await save(server, ana)).toBe("503 unavailable")
  expect(await server.as(ana.token).outcome("GET", "/feed")).toBe("200")
  expect((await server.stop()).stdout).toContain("read-only")
})
