import { once } from "node:events"
import { createServer, type Server } from "node:http"
import type { AddressInfo } from "node:net"
import { startApp } from "./app"
import { textField } from "./db/failure"
import { localUrl, type Settings } from "./env"
import { OperatorError } from "./operator-error"
import type { Services } from "./services"

export type RunningServer = {
  /** The public address. */
  url: string
  port: number
  /** Finishes the requests under way. The database stays open. */
  stop: () => Promise<void>
}

const GRACE_MS = 3000

export async function startServer(given: Services): Promise<RunningServer> {
  const httpServer = createServer({
    // Longer than a proxy keeps an idle connection, so that it never reuses a closed one.
    keepAliveTimeout: 125_000,
    headersTimeout: 20_000,
    requestTimeout: 120_000,
  })
  const port = await listen(httpServer, given.settings)
  const { publicUrl } = given.settings
  const url = publicUrl === localUrl(0) ? localUrl(port) : publicUrl
  const services = {
    ...given,
    settings: { ...given.settings, port, publicUrl: url },
  }

  const parts = [{ stop: (): Promise<void> => drain(httpServer) }]
  async function stop(): Promise<void> {
    await Promise.all(parts.map(part => part.stop()))
  }

  try {
    parts.push(...(await startApp(httpServer, services)))
  } catch (error) {
    await stop()
    throw error
  }
  return { url, port, stop }
}

async function listen(
  httpServer: Server,
  { host, port }: Settings
): Promise<number> {
  try {
    await once(httpServer.listen(port, host), "listening")
  } catch (error) {
    const code = textField(error, "code")
    throw new OperatorError(
      code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${code}`
    )
  }
  return (httpServer.address() as AddressInfo).port
}

async function drain(httpServer: Server): Promise<void> {
  // close() drops only the connections that are idle at that moment.
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 25)
  const deadline = setTimeout(() => httpServer.closeAllConnections(), GRACE_MS)
  await new Promise(resolve => httpServer.close(resolve))
  clearInterval(sweep)
  clearTimeout(deadline)
}
