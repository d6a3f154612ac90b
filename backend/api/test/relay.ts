import { once } from "node:events"
import { connect, createServer } from "node:net"
import { onTestFinished } from "vitest"

/** A relay to the database that can reset its connections or fall silent, as a network does. */
export async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl)
  const target = { host: url.hostname, port: Number(url.port) }
  const clients = new Set()
  const relay = {
    isFrozen: false,
    resetAll: () => clients.forEach(client => client.resetAndDestroy()),
  }
  const pass = (from, to) =>
    from
      .on("data", bytes => relay.isFrozen || to.write(bytes))
      .on("error", () => {})
      .on("close", () => to.destroy())
  const listener = createServer(client => {
    const server = connect(target)
    clients.add(client.on("close", () => clients.delete(client)))
    pass(client, server)
    pass(server, client)
  }).listen(0, "127.0.0.1")
  onTestFinished(() => listener.close())
  await once(listener, "listening")

  url.host = `127.0.0.1:${listener.address().port}`
  return Object.assign(relay, { url: url.href })
}
