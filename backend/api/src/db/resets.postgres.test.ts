import { randomInt } from "node:crypto"
import { setImmediate as nextTurn } from "node:timers/promises"
import { expect, onTestFinished, test } from "vitest"
import { startRelay } from "../../test/relay"
import { scratchLocation } from "../../test/scratch"
import { isUnavailable } from "./failure"
import { connectPostgres } from "./postgres"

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
