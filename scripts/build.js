// Installs, then builds the server and the web app where they are out of date.
import { buildApp } from "./lib/build-app.js"
import { buildServer } from "./lib/build-server.js"
import { install } from "./lib/install.js"

// `prepare` builds for `npm pack` and installs from git; `pnpm install` should only install.
const isPnpmInstall =
  process.env.npm_lifecycle_event === "prepare" &&
  process.env.npm_config_user_agent?.startsWith("pnpm/")

if (!isPnpmInstall) {
  install()
  await buildServer()
  await buildApp("web")
}
