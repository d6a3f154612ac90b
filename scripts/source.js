// Runs a program of the API from source. What it starts in turn (`*-main.ts`) must be built.
import { buildServer } from "./lib/build-server.js"
import { install } from "./lib/install.js"
import { run } from "./lib/shell.js"

install()
await buildServer()
process.exitCode = run(["tsx", ...process.argv.slice(2)], { output: 1 }) ? 0 : 1
