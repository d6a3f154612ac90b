import { once } from "node:events"
import { request } from "node:http"
import os from "node:os"
import { json } from "node:stream/consumers"
import { expect, test } from "vitest"
import { ROOT } from "../../../../scripts/lib/shell.js"
import { RESTART_CLOSE_CODE } from "../../src/events/hub"
import { requestTo } from "../people"
import { connect } from "../sockets"
import { createInstallation } from "./installation"
import { addMembers } from "./members"

/** Resolves once the server has the headers and is waiting for the body. */
async function beginRequest(server, member, body) {
  const pending = request(`${server.url}/meetings`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${member.token}`,
      "content-type": "application/json",
      "content-length": Buffer.byteLength(body),
      expect: "100-continue",
    },
  })
  await once(pending, "continue")
  return pending
}

// Past its 4.5 s deadline the server exits with 1, so a 0 also shows that it was in time.
test("SIGTERM closes sockets and finishes the request under way", async () => {
  const installation = await createInstallation()
  const server = await installation.start()
  const [ana, ben] = await addMembers(installation, 2)
  const events = await connect(server, ben)
  const body = JSON.stringify(requestTo(ben))
  const pending = await beginRequest(server, ana, body)

  const ended = server.stop("SIGTERM")
  expect(await events.closed).toBe(RESTART_CLOSE_CODE)
  const [response] = await once(pending.end(body), "response")

  expect(await json(response)).toMatchObject({ status: "requested" })
  expect(await ended).toMatchObject({ code: 0, stderr: "" })
  expect(await installation.rows("select from meetings")).toHaveLength(1)
})

test("SIGTERM to npm reaches the server that it runs", async () => {
  const installation = await createInstallation({ HOME: os.homedir() }, "npm")
  // It runs in the checkout, whose .env must not lead it to a developer's own data or mail.
  const env = {
    DATABASE_URL: installation.databaseUrl ?? "",
    SMTP_URL: "",
    PUBLIC_URL: "",
    HOST: "",
  }
  const server = await installation.start(env, ["--prefix", ROOT, "run", "api"])

  // Its output closes only once the server has gone too.
  await server.stop("SIGTERM")
  await expect(server.as().get("/health")).rejects.toThrow("fetch failed")
})

test("clients that never finish do not keep the server up", async () => {
  const installation = await createInstallation()
  const server = await installation.start()
  const [ana] = await addMembers(installation, 1)
  const deaf = await connect(server, ana)
  deaf.socket.pause()
  const dropped = once(await beginRequest(server, ana, "{}"), "error")

  expect(await server.stop("SIGTERM")).toMatchObject({ code: 0 })
  expect(await dropped).toMatchObject([{ code: "ECONNRESET" }])
})
