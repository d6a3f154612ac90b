// Builds the web or the native app, and holds it to its size budget.
import fs from "node:fs"
import path from "node:path"
import { APP_DIR, buildApp, listFiles } from "./lib/build-app.js"
import { fail, say } from "./lib/shell.js"

const FIRST_VISIT_BYTES = 600_000
const HERMES_BUNDLE_BYTES = 6_000_000

/**
 * @param {string} what
 * @param {string[]} files
 * @param {number} budget
 * @returns {void}
 */
function check(what, files, budget) {
  if (files.length === 0) fail(`${what}: nothing was built.`)
  const bytes = files.reduce((sum, file) => sum + fs.statSync(file).size, 0)
  say(`${what}: ${Math.ceil(bytes / 1000)} kB of ${budget / 1000} kB`)
  if (bytes > budget) fail(`${what} is over its budget.`)
}

const target = process.argv[2] === "native" ? "native" : "web"
await buildApp(target)
const files = listFiles(path.join(APP_DIR, "dist", target))

if (target === "web") {
  // Every file as it is sent, which is more than any first visit fetches.
  const sent = files.filter(
    file => !file.endsWith(".gz") && !files.includes(`${file}.br`)
  )
  check("The web app over the wire", sent, FIRST_VISIT_BYTES)
} else {
  for (const platform of ["ios", "android"]) {
    const bundles = files.filter(
      file => file.endsWith(".hbc") && file.includes(`/${platform}/`)
    )
    check(`The ${platform} Hermes bundle`, bundles, HERMES_BUNDLE_BYTES)
  }
}
