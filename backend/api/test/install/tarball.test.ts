import fs from "node:fs"
import path from "node:path"
import { expect, test } from "vitest"
import manifest from "../../../../package.json"
import { ROOT } from "../../../../scripts/lib/shell.js"
import api from "../../package.json"
import { scratchFolder } from "../scratch"
import { expectToInstallAndWork, npm, SLOW } from "./installed"

test("the package asks for the versions that the API is tested with", () => {
  expect(api.dependencies).toMatchObject(manifest.dependencies)
})

test("the packed tarball installs and runs the core job", SLOW, async () => {
  const folder = scratchFolder()
  await npm(["pack", "--pack-destination", folder], ROOT)

  await expectToInstallAndWork(path.join(folder, fs.readdirSync(folder)[0]))
})
