import type { ServerResponse } from "node:http"
import type { Logger } from "pino"

// Every route is spelled in lower-case words; any other segment may be an id or a secret.
const PLAIN_SEGMENT = /^[a-z-]{0,16}$/

export function logWhenAnswered(
  logger: Logger,
  path: string,
  response: ServerResponse
): void {
  const startedAt = performance.now()
  response.on("close", () => {
    logger.info({
      method: response.req.method,
      path: path
        .split("/", 6)
        .map(segment => (PLAIN_SEGMENT.test(segment) ? segment : "*"))
        .join("/"),
      status: response.statusCode,
      ms: Math.round(performance.now() - startedAt),
    })
  })
}
