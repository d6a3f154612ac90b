import fs from "node:fs"
import path from "node:path"
import { fail, ROOT, run, say } from "./shell.js"

const MODULES = path.join(ROOT, "node_modules")
// pnpm leaves a copy of the lockfile that it installed.
const INSTALLED_LOCKFILE = path.join(MODULES, ".pnpm/lock.yaml")

/**
 * Installs the workspace through npx, so that nobody needs pnpm beforehand.
 * @returns {void}
 */
export function install() {
  const wanted = fs.readFileSync(path.join(ROOT, "pnpm-lock.yaml"))
  if (!fs.existsSync(INSTALLED_LOCKFILE)) {
    // What `npm install` or an interrupted install left would shadow locked versions.
    fs.rmSync(MODULES, { recursive: true, force: true })
  } else if (wanted.equals(fs.readFileSync(INSTALLED_LOCKFILE))) {
    return
  }

  say("Installing dependencies. This happens once, and takes about a minute.")
  const { packageManager } = JSON.parse(
    fs.readFileSync(path.join(ROOT, "package.json"), "utf8")
  )
  const installed = run(
    [
      ...["npx", "--yes", packageManager, "install"],
      ...["--frozen-lockfile", "--ignore-scripts", "--prod=false"],
      "--config.confirm-modules-purge=false",
    ],
    // Set when npm runs us for `npm install --global` of a git URL.
    { env: { npm_config_global: undefined, npm_config_location: undefined } }
  )
  if (!installed) fail("The install failed; the reason is above.")
}
