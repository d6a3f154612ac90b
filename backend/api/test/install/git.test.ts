import { pathToFileURL } from "node:url"
import { test } from "vitest"
import { ROOT } from "../../../../scripts/lib/shell.js"
import { expectToInstallAndWork, SLOW } from "./installed"

test("the last commit installs from git and runs the core job", SLOW, () =>
  expectToInstallAndWork(`git+${pathToFileURL(ROOT)}`)
)
