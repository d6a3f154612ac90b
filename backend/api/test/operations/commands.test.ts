import { once } from "node:events"
import fs from "node:fs"
import { createServer } from "node:net"
import path from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { findFreePort } from "../free-port"
import { createInstallation, expectRefusal } from "./installation"
import { doCoreJob, expectThanked } from "./members"

test("a first start prints a command that creates a group", async () => {
  const installation = await createInstallation()
  const server = await installation.start()
  const [, script] = server.output.stdout.match(/skilled-people sql "(.+)"/)

  const { stdout } = await installation.run(["sql", script])
  const [{ invite_code }] = await installation.rows("select * from groups")
  expect(stdout).toContain(invite_code)
  expect(script).not.toContain(invite_code)
  await server.stop()
  expect((await installation.start()).output.stdout).not.toContain("no group")
})

test("the core job's points outlive a restart", async () => {
  const installation = await createInstallation()
  const server = await installation.start()
  const people = await doCoreJob(installation, server)

  expect(await server.stop()).toMatchObject({ code: 0, stderr: "" })
  await expectThanked(await installation.start(), people)
})

test("the console fails alike with the server stopped and running", async () => {
  const installation = await createInstallation()
  const mistake = ["sql", "select * from gruops"]

  expectRefusal(await installation.run(mistake), /"gruops" does not exist/)
  const server = await installation.start()
  expectRefusal(await installation.run(mistake), /"gruops" does not exist/)
  expectRefusal(await installation.run(["sql"]), /no SQL/)
  await server.as().get("/health")
})

test("the console says so when it made a new database", async () => {
  const installation = await createInstallation({ DATABASE_URL: "" })
  const ask = () => installation.run(["sql", "select 1"])

  expect((await ask()).stderr).toContain(
    `new database, in ${installation.dataDir}`
  )
  expect((await ask()).stderr).toBe("")
})

test("a running embedded server's backup restores under another running server", async () => {
  const source = await createInstallation({ DATABASE_URL: "" })
  const people = await doCoreJob(source, await source.start())
  const file = path.join(source.folder, "live.backup")
  expect(await source.run(["backup", "live.backup"])).toMatchObject({ code: 0 })

  const target = await createInstallation()
  const server = await target.start()
  expect(await target.run(["restore", file])).toMatchObject({ code: 0 })
  await expectThanked(server, people)
  expectRefusal(await target.run(["restore", file]), /not empty/)
})

test("a backup of a stopped server restores before the first start", async () => {
  const source = await createInstallation()
  const server = await source.start()
  const people = await doCoreJob(source, server)
  await server.stop()
  const file = path.join(source.folder, "stopped.backup")
  expect(await source.run(["backup", file])).toMatchObject({ code: 0 })

  const target = await createInstallation()
  expect(await target.run(["restore", file])).toMatchObject({ code: 0 })
  await expectThanked(await target.start(), people)
})

test("a start that cannot work says why in one line", async () => {
  const installation = await createInstallation()
  const start = env => installation.run(["start"], { env })
  const squatter = createServer().listen(0, "127.0.0.1")
  onTestFinished(() => squatter.close())
  await once(squatter, "listening")
  const nowhere = `postgres://ana:secret@127.0.0.1:${await findFreePort()}/db`

  expectRefusal(await start({ PORT: squatter.address().port }), /in use/)
  expectRefusal(
    await start({ DATABASE_URL: nowhere }),
    /^(?!.*secret).*DATABASE_URL/
  )

  fs.writeFileSync(path.join(installation.folder, ".env"), "TRUST_PROXY=maybe")
  expectRefusal(await start(), /^TRUST_PROXY/)
  expectRefusal(
    await start({ TRUST_PROXY: "false", DATABASE_URL: "", DATA_DIR: ".env" }),
    /^DATA_DIR/
  )
  fs.rmSync(path.join(installation.folder, ".env"))

  await installation.sql(
    "insert into drizzle.__drizzle_migrations (hash) values ('later')"
  )
  expectRefusal(await start(), /newer release/)
})
