// Runs one of the workspace's programs, installing first where that is needed.
import { install } from "./lib/install.js"
import { run } from "./lib/shell.js"

install()
process.exitCode = run(process.argv.slice(2), { output: 1 }) ? 0 : 1
