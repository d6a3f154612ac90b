import { parentPort, workerData } from "node:worker_threads"
import { textField } from "../failure"
import { createEngine } from "./engine"
import { startOnDisk } from "./files"
import type { Call, Reply } from "./thread"

function reply(message: Reply): void {
  parentPort?.postMessage(message)
}

function crash(reason: string): never {
  reply({ crash: reason })
  // In a worker, this ends only the thread.
  process.exit(1)
}

const engine = createEngine(
  await startOnDisk(String(workerData), crash).catch((error: unknown) =>
    crash(
      textField(error, "message") ??
        "its files cannot be opened; is the disk full?"
    )
  )
)

parentPort?.on("message", async (call: Call) => {
  if (call === "close") await engine.close()
  reply(
    typeof call === "string"
      ? { rows: [], notifications: [] }
      : await engine.run(call)
  )
})
