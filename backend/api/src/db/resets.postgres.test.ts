import { randomInt } from "node:crypto"
import { once } from "node:events"
import { connect, createServer } from "node:net"
import { setImmediate as nextTurn } from "node:timers/promises"
import { expect, onTestFinished, test } from "vitest"
import { scratchLocation } from "../../test/scratch"
import { isUnavailable } from "./failure"
import { connectPostgres } from "./postgres"

/** A relay to the database that can reset its connections, as a failing network does. */
async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl)
  const target = { host: url.hostname, port: Number(url.port) }
  const clients = new Set()
  const relay = createServer(client => {
    const server = connect(target).on("error", () => client.destroy())
    clients.add(client)
    client
      .on("error", () => {})
      .pipe(server)
      .pipe(client)
    client.on("close", () => clients.delete(client) && server.destroy())
  }).listen(0, "127.0.0.1")
  onTestFinished(() => relay.close())
  await once(relay, "listening")

  url.host = `127.0.0.1:${relay.address().port}`
  return {
    url: url.href,
    resetAll: () => clients.forEach(client => client.resetAndDestroy()),
  }
}

test("through connection resets, each statement gets its own answer or fails as unavailable", async () => {
  const relay = await startRelay((await scratchLocation()).databaseUrl)
  const db = connectPostgres(relay.url)
  onTestFinished(db.close)
  const outcomes = new Set()
  let count = 0

  async function echo(connection) {
    const sent = randomInt(2 ** 31)
    const rows = await connection.query("select $1::int as echoed", [sent])
    outcomes.add(rows[0]?.echoed === sent ? "own answer" : "wrong answer")
  }

  const call = () =>
    (count++ % 3 ? echo(db) : db.transaction(echo)).catch(error =>
      outcomes.add(isUnavailable(error) ? "unavailable" : error.message)
    )

  for (let round = 0; round < 20; round++) {
    await Promise.all(Array.from({ length: 20 }, call))
    // Some are under way at the reset, and some start before the socket has closed.
    const calls = Array.from({ length: round }, call)
    relay.resetAll()
    for (let turn = 0; turn < 10; turn++) {
      await nextTurn()
      calls.push(call(), call())
    }
    await Promise.all(calls)
  }

  expect(outcomes).toEqual(new Set(["own answer", "unavailable"]))
})
