import { expect, onTestFinished, test } from "vitest"
import { startCluster } from "../cluster"
import { createInstallation, PATIENCE } from "./installation"
import { addMembers, call, openSocket, requestFor, succeed } from "./members"

test.each(["fast", "immediate"])(
  "after PostgreSQL's %s shutdown requests get 503, then all works again",
  async mode => {
    const cluster = await startCluster()
    onTestFinished(cluster.remove)
    const installation = await createInstallation({ DATABASE_URL: cluster.url })
    const server = await installation.start()
    const [ana, ben] = await addMembers(installation, 2)
    const meeting = await succeed(
      server,
      ana,
      "POST /meetings",
      requestFor(ben)
    )
    const profile = { name: "Ana", headline: "", city: "", skills: ["slides"] }

    const statuses = new Set()
    let isBusy = true
    const writers = Array.from({ length: 12 }, async () => {
      while (isBusy) {
        statuses.add((await call(server, ana, "PUT /users/me", profile)).status)
      }
    })
    try {
      await expect.poll(() => statuses, PATIENCE).toContain(200)
      await cluster.stop(mode)
      for (const route of ["GET /health", "GET /feed"]) {
        expect(await call(server, ana, route)).toMatchObject({
          status: 503,
          body: { code: "unavailable" },
        })
      }
      await cluster.start()
    } finally {
      isBusy = false
      await Promise.all(writers)
    }
    expect(statuses).toEqual(new Set([200, 503]))

    await expect
      .poll(
        () =>
          installation.rows(
            "select from pg_stat_activity where query like 'listen %'"
          ),
        PATIENCE
      )
      .not.toEqual([])
    const answers = await Promise.all(
      Array.from({ length: 30 }, () => call(server, ana, "GET /me"))
    )
    expect(answers.map(({ body }) => body.id)).toEqual(Array(30).fill(ana.id))
    const listening = await openSocket(server, ben, meeting.thread_id)
    const speaking = await openSocket(server, ana, meeting.thread_id)
    speaking.say("Are you still there?")
    await listening.hears({ text: "Are you still there?" })
    expect(await server.stop()).toMatchObject({ code: 0, stderr: "" })
  }
)
