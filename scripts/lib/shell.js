import { spawnSync } from "node:child_process"
import path from "node:path"

export const ROOT = path.resolve(import.meta.dirname, "../..")

/**
 * Progress goes to standard error, so that a command's own output can be piped.
 * @param {string} message
 * @returns {void}
 */
export function say(message) {
  process.stderr.write(`${message}\n`)
}

/**
 * Runs a program to its end, and says whether it succeeded.
 * @param {string[]} commandLine
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv, output?: 1 | 2 }} [options]
 * @returns {boolean}
 */
export function run([program = "", ...args], options = {}) {
  const { cwd = ROOT, env = {}, output = 2 } = options
  const PATH = [path.join(ROOT, "node_modules/.bin"), process.env.PATH]
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, PATH: PATH.join(path.delimiter), ...env },
    stdio: ["ignore", output, 2],
  })
  if (error) say(`Cannot run ${program}: ${error.message}`)
  return status === 0
}

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  say(message)
  process.exit(1)
}
