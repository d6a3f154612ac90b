import type { IncomingMessage } from "node:http"
import proxyAddress from "proxy-addr"

const HEADER = "x-client-ip"

export function clientIp(request: Request): string {
  return request.headers.get(HEADER) ?? ""
}

/** Tells the routes who is calling, whatever the caller put in that header. */
export function stampClientIp(
  request: IncomingMessage,
  trustProxy: boolean
): void {
  const { headers } = request
  // The proxy appends the address it saw; earlier entries are the client's own words.
  const ip = proxyAddress(request, (_, hop) => trustProxy && hop === 0)

  // The Request adapter reads one header from `headers`, and all from `rawHeaders`.
  if (HEADER in headers) {
    request.rawHeaders = request.rawHeaders.filter(
      (_, index, all) => all[index - (index % 2)]?.toLowerCase() !== HEADER
    )
  }
  request.rawHeaders.push(HEADER, ip)
  headers[HEADER] = ip
}
