import { expect } from "@playwright/test"
import { execFileSync, spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { outboxOf } from "../backend/api/test/mailbox"
import { SERVER_BUNDLE } from "../scripts/lib/build-server.js"

/** The real, built server on an empty folder of its own. */
export async function startServer() {
  const cwd = mkdtempSync(join(tmpdir(), "skilled-people-"))
  const options = { cwd, env: { PATH: process.env.PATH, PORT: "0" } }
  const child = spawn(SERVER_BUNDLE, ["start"], options)
  let output = ""
  child.stdout.on("data", text => (output += text))

  /** Waits for the server to print something that no earlier call took. */
  async function printed(pattern) {
    await expect
      .poll(() => output, { timeout: 60_000, intervals: [50] })
      .toMatch(pattern)
    const [text] = output.match(pattern)
    output = output.replace(text, "")
    return text
  }

  return {
    url: await printed(/http:\/\/localhost:\d+/),
    mailedLink: screen =>
      printed(new RegExp(`http\\S+/${screen}\\?token=\\S+`)),
    mail: outboxOf(join(cwd, ".data")),
    sql: script =>
      execFileSync(SERVER_BUNDLE, ["sql", script], {
        ...options,
        stdio: "pipe",
      }),
    async stop() {
      child.kill()
      await once(child, "close")
      rmSync(cwd, { recursive: true })
    },
  }
}
