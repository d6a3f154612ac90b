// The `skilled-people` command in a checkout. A first `--web` builds the web app too.
import { pathToFileURL } from "node:url"
import { buildApp } from "./lib/build-app.js"
import { buildServer, SERVER_BUNDLE } from "./lib/build-server.js"
import { install } from "./lib/install.js"

install()
await buildServer()
if (process.argv[2] === "--web") {
  process.argv.splice(2, 1)
  await buildApp("web")
}

// In this process, so that signals and the exit code pass straight through.
await import(pathToFileURL(SERVER_BUNDLE).href)
