// Gives a test file its own demo server: the real API on an in-memory database.
const { spawn } = require("node:child_process")
const { once } = require("node:events")
const { createServer } = require("node:net")
const { resolve } = require("node:path")
const { setTimeout: sleep } = require("node:timers/promises")
const PhoneEnvironment = require("@react-native/jest-preset/jest/react-native-env")

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1")
  await once(server, "listening")
  const { port } = server.address()
  await once(server.close(), "close")
  return port
}

module.exports = class DemoEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup()
    const port = await freePort()
    const origin = `http://127.0.0.1:${port}`
    const server = spawn(
      process.execPath,
      ["--import", "tsx", "backend/api/src/cli.ts", "demo"],
      {
        cwd: resolve(this.global.process.cwd(), "../../.."),
        env: {
          ...process.env,
          HOST: "127.0.0.1",
          PORT: port,
          PUBLIC_URL: origin,
        },
      }
    )
    const exited = once(server, "exit")
    let output = ""
    for (const stream of [server.stdout, server.stderr]) {
      stream.on("data", text => (output += text))
    }
    this.stopServer = () => server.kill("SIGKILL") && exited

    while (!(await fetch(`${origin}/health`).catch(() => null))?.ok) {
      if (server.exitCode !== null) throw new Error(output)
      await sleep(200)
    }
    this.global.process.env.EXPO_PUBLIC_API_URL = origin
    this.global.demoServer = {
      origin,
      output: () => output,
      stop: this.stopServer,
    }
  }

  async teardown() {
    await this.stopServer?.()
    await super.teardown()
  }
}
