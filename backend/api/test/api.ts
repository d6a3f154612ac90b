import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, beforeAll } from "vitest"
import { readSettings } from "../src/env"
import { createLogger } from "../src/logger"
import { startServer } from "../src/server"
import { createClient } from "./client"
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
