import { expect, onTestFinished, test } from "vitest"
import { RESTART_CLOSE_CODE } from "../../src/events/hub"
import { startCluster } from "../cluster"
import { requestTo } from "../people"
import { connect } from "../sockets"
import { createInstallation, PATIENCE } from "./installation"
import { addMembers } from "./members"

test.each(["fast", "immediate"])(
  "after PostgreSQL's %s shutdown requests get 503, then all works again",
  async mode => {
    const cluster = await startCluster()
    onTestFinished(cluster.remove)
    const installation = await createInstallation({ DATABASE_URL: cluster.url })
    const server = await installation.start()
    const [ana, ben] = await addMembers(installation, 2)
    const meeting = await server.as(ana.token).post("/meetings", requestTo(ben))
    const profile = { name: "Ana", headline: "", city: "", skills: ["slides"] }

    const openBefore = await connect(server, ben, meeting)
    const statuses = new Set()
    let isBusy = true
    const writers = Array.from({ length: 12 }, async () => {
      while (isBusy) {
        statuses.add(
          (await server.as(ana.token).call("PUT", "/users/me", profile)).status
        )
      }
    })
    try {
      await expect.poll(() => statuses, PATIENCE).toContain(200)
      await cluster.stop(mode)
      for (const route of ["/health", "/feed"]) {
        expect(await server.as(ana.token).call("GET", route)).toMatchObject({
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
    // It may have missed something, so it is asked to come back.
    expect(await openBefore.closed).toBe(RESTART_CLOSE_CODE)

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
      Array.from({ length: 30 }, () => server.as(ana.token).call("GET", "/me"))
    )
    expect(answers.map(({ body }) => body.id)).toEqual(Array(30).fill(ana.id))
    const listening = await connect(server, ben, meeting)
    const speaking = await connect(server, ana, meeting)
    speaking.say("Are you still there?")
    await listening.hears({ text: "Are you still there?" })
    expect(await server.stop()).toMatchObject({ code: 0, stderr: "" })
  }
)
