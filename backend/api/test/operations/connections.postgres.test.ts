import { spawn } from "node:child_process"
import fs from "node:fs"
import path from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { findPgBouncer } from "../../../../scripts/lib/programs.js"
import { REMOTE_HOST } from "../certificate"
import { startCluster } from "../cluster"
import { createEmptyDatabase } from "../database"
import { findFreePort } from "../free-port"
import { scratchFolder, scratchLocation } from "../scratch"
import { createInstallation, expectRefusal, PATIENCE } from "./installation"
import { doCoreJob, expectThanked } from "./members"

/** PgBouncer with its default settings, which include session mode. */
async function startPgBouncer(databaseUrl) {
  const url = new URL(databaseUrl)
  const port = await findFreePort()
  const settings = path.join(scratchFolder(), "pgbouncer.ini")
  fs.writeFileSync(
    settings,
    `[databases]
     * = host=${url.hostname} port=${url.port} user=${url.username} password=${url.password}
     [pgbouncer]
     listen_addr = 127.0.0.1
     listen_port = ${port}
     unix_socket_dir =
     auth_type = any`
  )
  // It refuses to run as root.
  const asUser = process.getuid() === 0 ? ["--user=nobody"] : []
  const bouncer = spawn(findPgBouncer(), [...asUser, settings])
  onTestFinished(() => bouncer.kill("SIGKILL"))
  let log = ""
  bouncer.stderr.on("data", text => (log += text))
  await expect.poll(() => log, PATIENCE).toContain("process up")

  url.host = `127.0.0.1:${port}`
  return url.href
}

test("the core job works through PgBouncer, with no plan compiled", async () => {
  const DATABASE_URL = await startPgBouncer(
    (await scratchLocation()).databaseUrl
  )
  const installation = await createInstallation({ DATABASE_URL })
  const server = await installation.start()

  await expectThanked(server, await doCoreJob(installation, server))
  expect(
    await installation.rows(
      "select setconfig from pg_db_role_setting where setrole = current_user::regrole"
    )
  ).toEqual([{ setconfig: ["jit=off"] }])
})

test("a remote database is reached over TLS, as strictly as its URL says", async () => {
  const cluster = await startCluster({ tls: true })
  onTestFinished(cluster.remove)
  const url = new URL((await createEmptyDatabase(cluster.url)).url)
  url.hostname = REMOTE_HOST
  const installation = await createInstallation()
  const askWith = parameters =>
    installation.run(
      ["sql", "select ssl::text from pg_stat_ssl where pid = pg_backend_pid()"],
      { env: { DATABASE_URL: url.href + parameters } }
    )

  for (const parameters of [
    "",
    "?sslmode=require&channel_binding=require",
    `?sslmode=verify-full&sslrootcert=${cluster.certificate}`,
  ]) {
    expect(await askWith(parameters)).toMatchObject({
      stderr: "",
      stdout: expect.stringContaining("true"),
    })
  }
  expect((await askWith("?sslmode=disable")).stdout).toContain("false")
  expectRefusal(
    await askWith("?sslmode=verify-full"),
    /DATABASE_URL.*certificate/
  )
  expectRefusal(
    await askWith("?sslrootcert=absent.crt"),
    /DATABASE_URL.*absent.crt/
  )
})
