import { expect, onTestFinished, test } from "vitest"
import { createEmptyDatabase } from "../../test/database"
import { scratchDatabase } from "../../test/scratch"
import { isUnavailable } from "./failure"
import { readSchemaVersion } from "./migrate"
import { connectDatabase, openDatabase } from "./open"

test("a database that is not in UTF8 is refused, untouched", async () => {
  const { url, drop } = await createEmptyDatabase(
    process.env.TEST_DATABASE_URL,
    "LATIN1"
  )
  onTestFinished(drop)

  await expect(openDatabase({ databaseUrl: url })).rejects.toThrow("UTF8")

  const db = await connectDatabase({ databaseUrl: url })
  expect(await readSchemaVersion(db)).toBe(0)
  await db.close()
})

test("no plan is compiled, from the first start on", async () => {
  const { url, drop } = await createEmptyDatabase(process.env.TEST_DATABASE_URL)
  onTestFinished(drop)
  const db = await openDatabase({ databaseUrl: url })
  onTestFinished(db.close)

  expect(await db.query("show jit", [])).toEqual([{ jit: "off" }])
})

test.each(["during", "between"])(
  "a transaction that loses its connection %s statements writes nothing",
  async moment => {
    const db = await scratchDatabase()
    const add = connection =>
      connection.query(
        "insert into groups (name, kind) values ('A', 'school')",
        []
      )

    // More rounds than the pool has connections, so that each is lost and reused.
    for (let round = 0; round < 25; round++) {
      let finished
      const work = async tx => {
        await add(tx)
        const [{ pid }] = await tx.query("select pg_backend_pid() as pid", [])
        const terminator = moment === "during" ? tx : db
        await terminator.query("select pg_terminate_backend($1, 5000)", [pid])
        await add(tx)
      }
      const error = await db
        .transaction(tx => (finished = work(tx)))
        .catch(error => error)

      expect(isUnavailable(error)).toBe(true)
      await expect(finished).rejects.toSatisfy(isUnavailable)
      await expect
        .poll(() => db.query("select count(*) from groups", []))
        .toEqual([{ count: 0 }])
    }
  }
)

test("a transaction behind a thousand statements still has its own connection", async () => {
  const db = await scratchDatabase()
  const select = connection => connection.query("select 1 as one", [])
  await Promise.all(Array.from({ length: 30 }, () => select(db)))

  const reads = Array.from({ length: 1000 }, () => select(db).then())
  const transactions = Array.from({ length: 30 }, () => db.transaction(select))

  expect((await Promise.all([...reads, ...transactions])).flat()).toEqual(
    Array(1030).fill({ one: 1 })
  )
})
