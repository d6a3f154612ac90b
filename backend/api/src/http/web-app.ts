import { existsSync } from "node:fs"
import type { RequestListener, ServerResponse } from "node:http"
import sirv from "sirv"
import { WEB_APP_DIR } from "../paths"
import { sendError } from "./send-error"

export const WEB_APP_PATH = "/app/"

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/

export function createWebApp(folder = WEB_APP_DIR): RequestListener {
  if (!existsSync(folder)) {
    return (_request, response) =>
      sendError(response, "not_found", "The web app is not built here.")
  }

  const serveFiles = sirv(folder, {
    brotli: true,
    gzip: true,
    etag: true,
    single: true,
    // Looks on disk each time: a list made at start would crash on a rebuilt folder.
    dev: true,
    setHeaders: setCaching,
    onNoMatch: (_request, response) =>
      sendError(response, "not_found", "There is no such file."),
  })

  return (request, response) => {
    request.url = request.url?.slice(WEB_APP_PATH.length - 1)
    // sirv throws on a backward range, and nothing here is large enough to need one.
    delete request.headers.range
    serveFiles(request, response)
  }
}

function setCaching(response: ServerResponse, path: string): void {
  if (HASHED_FILE.test(path)) {
    response.setHeader("cache-control", "public, max-age=31536000, immutable")
  }
}
