import { existsSync } from "node:fs"
import type { RequestListener, ServerResponse } from "node:http"
import sirv from "sirv"
import { WEB_APP_DIR } from "../paths"
import { sendError } from "./send-error"

export const WEB_APP_PATH = "/app/"

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/

export function createWebApp(
  publicUrl: string,
  folder = WEB_APP_DIR
): RequestListener {
  if (!existsSync(folder)) {
    return (_request, response) =>
      sendError(response, "not_found", "The web app is not built here.")
  }

  const policy = contentSecurityPolicy(publicUrl)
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
    response.setHeader("content-security-policy", policy)
    response.setHeader("referrer-policy", "no-referrer")
    response.setHeader("cross-origin-opener-policy", "same-origin")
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

function contentSecurityPolicy(publicUrl: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native for Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self'",
    "manifest-src 'self'",
    // Older Safari does not count sockets as 'self'. A picked photo is read from a blob.
    `connect-src 'self' ${publicUrl.replace(/^http/, "ws")} blob: data:`,
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join("; ")
}
