import type { RequestListener } from "node:http"
import type { Services } from "../services"
import { type FetchHandler, serveApi } from "./serve-api"
import { stampClientIp } from "./client-ip"
import { logWhenAnswered } from "./request-log"
import { withSecurityHeaders } from "./security-headers"
import { sendError } from "./send-error"
import { createWebApp, WEB_APP_PATH } from "./web-app"

export function createRequestListener(
  api: FetchHandler,
  { settings, logger }: Services
): RequestListener {
  const serveWebApp = createWebApp()
  const logsRequests = logger.isLevelEnabled("info")

  return withSecurityHeaders(settings.publicUrl, async (request, response) => {
    const [path = ""] = (request.url ?? "").split("?", 1)
    if (logsRequests) logWhenAnswered(logger, path, response)

    try {
      if (path === "/" || path === "/app") {
        response.writeHead(302, { location: WEB_APP_PATH }).end()
      } else if (path.startsWith(WEB_APP_PATH) && request.method !== "POST") {
        serveWebApp(request, response)
      } else if (path.startsWith("/")) {
        stampClientIp(request, settings.trustProxy)
        await serveApi(api, path, request, response)
      } else {
        sendError(response, "malformed", "That is not a path on this server.")
      }
    } catch (error) {
      // A client that hung up needs no answer, and is not a fault of ours.
      if (request.socket.destroyed) return
      logger.error({ err: error }, "request failed")
      if (response.headersSent) response.destroy()
      else sendError(response, "internal", "Something went wrong. Try again.")
    }
  })
}
