/**
 * Only one process can open the embedded database, so a running server does the
 * operator's tasks for them. They arrive on a socket in the owner-only data folder.
 */
import { once } from "node:events"
import { rmSync } from "node:fs"
import { connect, createServer, type Socket } from "node:net"
import path from "node:path"
import { json } from "node:stream/consumers"
import type { Driver } from "../db/driver"
import { describeFailure, OperatorError } from "../operator-error"
import { runTask, type Task } from "./tasks"

type Reply = { output: string } | { failure: string }

// The system cuts a longer path short without a word.
const MAX_SOCKET_PATH_BYTES = 103
const PROBE_EVERY_MS = 200

/** Call it only while holding the data folder's lock. */
export async function serveTasks(
  db: Driver,
  dataDir: string
): Promise<{ stop: () => Promise<void> }> {
  const consoles = new Set<Socket>()

  async function answer(socket: Socket): Promise<void> {
    const interruption = new AbortController()
    // The console has closed its half already, so only a write shows that it is gone.
    const probe = setInterval(() => socket.write(" "), PROBE_EVERY_MS)
    consoles.add(socket)
    socket.on("error", () => socket.destroy())
    socket.on("close", () => {
      consoles.delete(socket)
      interruption.abort()
    })

    const reply: Reply = await json(socket.iterator({ destroyOnReturn: false }))
      .then(task => runTask(db, task as Task, interruption.signal))
      .then(
        output => ({ output }),
        error => ({ failure: describeFailure(error) })
      )
    clearInterval(probe)
    socket.end(JSON.stringify(reply))
  }

  const file = socketPath(dataDir)
  rmSync(file, { force: true })
  const server = createServer({ allowHalfOpen: true }, answer)
  await once(server.listen(file), "listening")
  return {
    async stop() {
      for (const socket of consoles) socket.destroy()
      if (server.listening) await once(server.close(), "close")
    },
  }
}

export async function sendTask(dataDir: string, task: Task): Promise<string> {
  const socket = connect(socketPath(dataDir)).end(JSON.stringify(task))
  const reply = (await json(socket).catch(() => ({
    failure:
      "The process that is using DATA_DIR did not answer. It may be starting, stopping or running another task.",
  }))) as Reply
  if ("failure" in reply) throw new OperatorError(reply.failure)
  return reply.output
}

function socketPath(dataDir: string): string {
  const absolute = path.resolve(dataDir, "console")
  const fitting = [absolute, path.relative(".", absolute)].find(
    candidate => Buffer.byteLength(candidate) <= MAX_SOCKET_PATH_BYTES
  )
  if (!fitting) {
    throw new OperatorError(
      "DATA_DIR is too long for the console's socket. Choose a path of at most 95 bytes."
    )
  }
  return fitting
}
