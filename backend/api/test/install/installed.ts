import { execFile } from "node:child_process"
import fs from "node:fs"
import path from "node:path"
import { promisify } from "node:util"
import { expect } from "vitest"
import { createInstallation } from "../operations/installation"
import { doCoreJob, expectThanked } from "../operations/members"
import { scratchFolder } from "../scratch"

export const SLOW = { timeout: 1_200_000 }

export function npm(args, cwd) {
  // As from a user's shell: without what the running npm and Vitest have set.
  const env = Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|config_local)|NODE_ENV|VITEST)/.test(name)
  )
  return promisify(execFile)("npm", args, {
    cwd,
    env: Object.fromEntries(env),
    maxBuffer: Infinity,
  })
}

/** Installs `source` outside the checkout, and uses it as an operator would. */
export async function expectToInstallAndWork(source) {
  const folder = scratchFolder()
  await npm(["install", "--prefix", folder, "--no-audit", source], folder)
  const modules = path.join(folder, "node_modules")
  expect(fs.readdirSync(modules)).not.toContain("expo")

  const bin = path.join(modules, ".bin/skilled-people")
  const installation = await createInstallation({}, bin)
  const server = await installation.start()
  await expectThanked(server, await doCoreJob(installation, server))

  const page = await (await fetch(server.url)).text()
  const script = await fetch(server.url + page.match(/<script src="(.+?)"/)[1])
  expect(script.headers.get("content-type")).toContain("javascript")
  expect(script.headers.get("content-encoding")).toMatch(/br|gzip/)
  expect(script.headers.get("cache-control")).toContain("immutable")
  expect(page).not.toMatch(/(src|href)="(https?:)?\/\//)
}
