import helmet from "helmet"
import type { RequestListener } from "node:http"

export function withSecurityHeaders(
  publicUrl: string,
  listener: RequestListener
): RequestListener {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: "'none'",
        scriptSrc: "'self'",
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        fontSrc: "'self'",
        manifestSrc: "'self'",
        // Older Safari does not count sockets as 'self'. A picked photo is read from a blob.
        connectSrc: [
          "'self'",
          publicUrl.replace(/^http/, "ws"),
          "blob:",
          "data:",
        ],
        baseUri: "'none'",
        formAction: "'self'",
        frameAncestors: "'none'",
      },
    },
    // A client of the API may show a photo on a page of its own.
    crossOriginResourcePolicy: false,
    xFrameOptions: { action: "deny" },
    // The operator's other hosts are not ours to bind.
    strictTransportSecurity: publicUrl.startsWith("https:") && {
      includeSubDomains: false,
    },
  })
  return (request, response) =>
    setHeaders(request, response, () => listener(request, response))
}
