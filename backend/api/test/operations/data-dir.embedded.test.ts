import fs from "node:fs"
import path from "node:path"
import { expect, test } from "vitest"
import { createInstallation, expectRefusal } from "./installation"
import { signUp } from "./members"

test("a second server on the same folder refuses to start", async () => {
  const installation = await createInstallation()
  const first = await installation.start()

  expectRefusal(await installation.run(["start"]), /using DATA_DIR/)
  await first.as().get("/health")
  expect(await installation.rows("select 1 as one")).toEqual([{ one: 1 }])
})

test("the folder is closed to everyone but its owner", async () => {
  const installation = await createInstallation()
  const { dataDir } = installation
  fs.mkdirSync(dataDir, { mode: 0o755 })
  await signUp(
    await installation.start(),
    "ana@harbor.example",
    "tide pool lantern"
  )

  const names = ["", ...fs.readdirSync(dataDir)]
  const othersRights = name =>
    fs.statSync(path.join(dataDir, name)).mode & 0o077
  expect(names).toEqual(
    expect.arrayContaining(["console", "database", "outbox"])
  )
  expect(names.filter(othersRights)).toEqual([])
})
