import { ERROR_STATUS, type ErrorCode } from "@skilled-people/shared"
import type { ServerResponse } from "node:http"

/** For refusals made before a request reaches the routes. */
export function sendError(
  response: ServerResponse,
  code: ErrorCode,
  message: string
): void {
  response
    .writeHead(ERROR_STATUS[code], { "content-type": "application/json" })
    .end(JSON.stringify({ code, message }))
}
