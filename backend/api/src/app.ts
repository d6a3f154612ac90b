import type { Server } from "node:http"
import { attachSockets } from "./events/sockets"
import { REFUSALS, ROUTERS } from "./features"
import { authenticate } from "./features/auth/sessions"
import { createThreads } from "./features/chat/threads"
import { startHousekeeping } from "./features/housekeeping"
import { startMailWorker } from "./features/notifications/mail-worker"
import { type ExplainError, explainError } from "./http/answer-error"
import { mountRouters } from "./http/mount"
import { createRequestListener } from "./http/request-listener"
import type { Job } from "./repeat"
import type { Services } from "./services"

/** Joins the features to the plumbing, and gives what must be stopped at the end. */
export async function startApp(
  httpServer: Server,
  services: Services
): Promise<Job[]> {
  const explain: ExplainError = error =>
    explainError(error, REFUSALS, services.logger)
  const api = mountRouters(services, {
    routers: ROUTERS,
    authenticate,
    explain,
  })
  httpServer.on("request", createRequestListener(api, services))

  const threads = createThreads(services.db, explain)
  return [
    await attachSockets(httpServer, services, {
      authenticate,
      explain,
      threads,
    }),
    startMailWorker(services),
    startHousekeeping(services),
  ]
}
