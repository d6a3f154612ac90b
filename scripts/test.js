// Runs every suite, or those named. `--all` fails rather than leave one out.
import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { parseArgs } from "node:util"
import { install } from "./lib/install.js"
import {
  findChromium,
  findPgBouncer,
  findPostgresFolder,
} from "./lib/programs.js"
import { fail, run, say } from "./lib/shell.js"
import { listSuites } from "./lib/suites.js"

/** @typedef {import("./lib/suites.js").Suite} Suite */
/** @typedef {{ passed: number, failed: number }} Counts */

const { values: flags, positionals: names } = parseArgs({
  options: { all: { type: "boolean" } },
  allowPositionals: true,
})
const report = path.join(os.tmpdir(), `skilled-people-${process.pid}.json`)
const programs = {
  Chromium: findChromium(),
  PostgreSQL: findPostgresFolder(),
  PgBouncer: findPgBouncer(),
}

/** @returns {Suite[]} */
function chooseSuites() {
  const suites = listSuites(report)
  if (names.length === 0) return suites
  return names.flatMap(name => {
    const named = suites.filter(suite =>
      `${suite.name}:`.startsWith(`${name}:`)
    )
    const known = suites.map(suite => suite.name).join(", ")
    return named.length > 0 ? named : fail(`No suite "${name}". Try: ${known}`)
  })
}

/**
 * A check with no report of its own counts as one test.
 * @param {Suite} suite
 * @returns {Counts}
 */
function runSuite({ name, command, cwd, env }) {
  say(`\n=== ${name} ===`)
  const succeeded = run(command, {
    cwd,
    env: { CHROMIUM_PATH: programs.Chromium, ...env },
    output: 1,
  })
  const counts = takeReport() ?? { passed: Number(succeeded), failed: 0 }
  return succeeded ? counts : { ...counts, failed: counts.failed || 1 }
}

/** @returns {Counts | undefined} */
function takeReport() {
  if (!fs.existsSync(report)) return undefined
  const { stats, numPassedTests, numFailedTests } = JSON.parse(
    fs.readFileSync(report, "utf8")
  )
  fs.rmSync(report)
  // Playwright writes `stats`; Jest and Vitest share the other shape.
  return stats
    ? { passed: stats.expected, failed: stats.unexpected + stats.flaky }
    : { passed: numPassedTests, failed: numFailedTests }
}

const chosen = chooseSuites().map(suite => ({
  suite,
  missing: suite.needs?.filter(program => !programs[program]).join(" and "),
}))
const incomplete = chosen.find(({ missing }) => missing)
if (flags.all && incomplete) {
  fail(`--all needs ${incomplete.missing}, for ${incomplete.suite.name}.`)
}

install()
const total = { passed: 0, failed: 0 }
const summary = chosen.map(({ suite, missing }) => {
  const label = suite.name.padEnd(21)
  if (missing) return `${label}left out, for want of ${missing}`
  const { passed, failed } = runSuite(suite)
  total.passed += passed
  total.failed += failed
  return `${label}${failed > 0 ? `FAILED (${failed})` : `ok (${passed})`}`
})

process.stdout.write(
  `\n${summary.join("\n")}\n\n${total.passed} passed, ${total.failed} failed\n`
)
process.exitCode = total.failed > 0 ? 1 : 0
