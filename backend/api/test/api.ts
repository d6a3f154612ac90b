import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, beforeAll, expect } from "vitest"
import { readSettings } from "../src/env"
import { createLogger } from "../src/logger"
import { startServer } from "../src/server"
import { createTestDatabase } from "./database"
import { outboxOf } from "./mailbox"

/** The real server on a free port, with a fresh database and its own outbox. */
export async function startApi({ env = {}, createStandIn = undefined } = {}) {
  const { db, drop } = await createTestDatabase()
  const dataDir = await mkdtemp(join(tmpdir(), "skilled-people-"))
  const server = await startServer({
    db,
    settings: readSettings({
      PORT: "0",
      DATA_DIR: dataDir,
      LOG_LEVEL: "silent",
      TRUST_PROXY: "true",
      ...env,
    }),
    logger: createLogger("error", process.stderr),
    standIn: await createStandIn?.(db),
  })
  const url = `http://127.0.0.1:${server.port}`

  return {
    url,
    db,
    mail: outboxOf(dataDir),
    sql: (text, ...params) => db.query(text, params),
    /** A caller with this token, or signed out, optionally from another IP address. */
    as: (token, ip) => createClient(url, token, ip),
    async stop() {
      await server.stop()
      await drop()
      await rm(dataDir, { recursive: true, force: true })
    },
  }
}

/** One server for the tests of a file. */
export function apiForFile(options) {
  const api = {}
  beforeAll(async () => {
    Object.assign(api, await startApi(options))
  })
  afterAll(() => api.stop())
  return api
}

function createClient(url, token, ip) {
  async function call(method, path, body) {
    const raw = typeof body === "string" || body instanceof Uint8Array
    const response = await fetch(url + path, {
      method,
      headers: {
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
        ...(ip && { "x-forwarded-for": ip }),
      },
      body: raw ? body : JSON.stringify(body),
    })
    const isJson = response.headers.get("content-type")?.includes("json")
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    }
  }

  /** The body of an answer that must be 200. */
  const ok = method => async (path, body) => {
    const answer = await call(method, path, body)
    expect(
      answer.status,
      `${method} ${path}: ${JSON.stringify(answer.body)}`
    ).toBe(200)
    return answer.body
  }

  return {
    token,
    call,
    get: ok("GET"),
    post: ok("POST"),
    put: ok("PUT"),
    patch: ok("PATCH"),
    delete: ok("DELETE"),
    /** The answer in short: "200", "403 forbidden" or "422 invalid text". */
    async outcome(method, path, body) {
      const answer = await call(method, path, body)
      return [answer.status, answer.body.code, answer.body.field]
        .filter(Boolean)
        .join(" ")
    },
  }
}
