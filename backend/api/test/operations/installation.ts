import { spawn } from "node:child_process"
import { once } from "node:events"
import fs from "node:fs"
import path from "node:path"
import { expect, onTestFinished } from "vitest"
import { SERVER_BUNDLE } from "../../../../scripts/lib/build-server.js"
import { createClient } from "../client"
import { scratchLocation } from "../scratch"

export const PATIENCE = { timeout: 60_000, interval: 25 }

/** The built `skilled-people` command, with a folder and a database of its own. */
export async function createInstallation(settings = {}, bin = SERVER_BUNDLE) {
  const { dataDir, databaseUrl } = await scratchLocation()
  const folder = path.dirname(dataDir)

  function launch(args, env) {
    const child = spawn(bin, args, {
      cwd: folder,
      env: {
        PATH: process.env.PATH,
        PORT: "0",
        DATA_DIR: dataDir,
        DATABASE_URL: databaseUrl,
        ...settings,
        ...env,
      },
    })
    const output = { stdout: "", stderr: "" }
    child.stdout.setEncoding("utf8").on("data", text => (output.stdout += text))
    child.stderr.setEncoding("utf8").on("data", text => (output.stderr += text))
    const ended = once(child, "close").then(([code]) => ({ code, ...output }))
    const stop = (signal = "SIGTERM") => (child.kill(signal), ended)
    onTestFinished(() => stop("SIGKILL"))
    return { child, output, ended, stop }
  }

  /** Runs a command to its end. */
  function run(args, { input = "", env = {} } = {}) {
    const { child, ended } = launch(args, env)
    child.stdin.end(input)
    return ended
  }

  async function start(env = {}, args = ["start"]) {
    const server = launch(args, env)
    const findPort = () => server.output.stdout.match(/running at \S+:(\d+)/)
    await expect
      .poll(() => findPort() ?? server.child.exitCode, PATIENCE)
      .not.toBeNull()
    expect(findPort(), server.output.stderr).not.toBeNull()
    const port = Number(findPort()[1])
    const url = `http://127.0.0.1:${port}`
    return { ...server, port, url, as: token => createClient(url, token) }
  }

  async function sql(script) {
    const isNew =
      !(settings.DATABASE_URL ?? databaseUrl) && !fs.existsSync(dataDir)
    const { code, stdout, stderr } = await run(["sql"], { input: script })
    expect({ code, stderr }).toEqual({
      code: 0,
      stderr: isNew ? `This is a new database, in ${dataDir}.\n` : "",
    })
    return stdout
  }

  async function rows(select) {
    const table = await sql(
      `select coalesce(jsonb_agg(found), '[]') from (${select}) found`
    )
    return JSON.parse(table.split("\n")[2])
  }

  return { folder, dataDir, databaseUrl, launch, run, start, sql, rows }
}

/** The process failed, and said why in one line. */
export function expectRefusal({ code, stderr }, reason) {
  expect(stderr.trimEnd().split("\n")).toEqual([expect.stringMatching(reason)])
  expect(code).toBe(1)
}
