import type { Job } from "../repeat"
import { startServer } from "../server"
import type { Services } from "../services"

const SHUTDOWN_DEADLINE_MS = 4500

/** Runs the server until the process is asked to end. */
export async function serveUntilSignal(
  services: Services,
  greet: (url: string) => string,
  consoleTasks?: Job
): Promise<void> {
  const server = await startServer(services)
  // `on`, not `once`: Ctrl-C reaches us twice when a parent passes it on as well.
  const signal = new Promise(resolve => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve)
  })
  process.stdout.write(`${greet(server.url)}\n`)
  await signal

  setTimeout(() => {
    services.logger.warn("stopped without waiting for everything to finish")
    process.exit(1)
  }, SHUTDOWN_DEADLINE_MS).unref()
  // Together, since requests may be waiting behind a task.
  await Promise.all([consoleTasks?.stop(), server.stop()])
}
