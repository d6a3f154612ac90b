import { expect, test } from "vitest"
import { scratchDatabase } from "../test/scratch"
import { createLogger } from "./logger"

test("a logged error has its code and stack, and none of the values it quotes", async () => {
  const db = await scratchDatabase()
  const error = await db
    .query("select $1::uuid", ["ana@harbor.example\n    at ana"])
    .catch(error => error)
  const lines = []

  createLogger("info", { write: line => lines.push(line) }).error(
    { err: error },
    "failed"
  )

  expect(error.message).toContain("ana@")
  expect(lines.join()).not.toContain("ana")
  expect(JSON.parse(lines[0]).err).toMatchObject({
    code: "22P02",
    frames: expect.arrayContaining([expect.any(String)]),
  })
})

function logOf(fail) {
  const lines = []
  try {
    fail()
  } catch (err) {
    createLogger("info", { write: line => lines.push(line) }).error(
      { err },
      "failed"
    )
  }
  return lines[0]
}

test("a fault of the program keeps its message", () => {
  expect(logOf(() => [].at(0).name)).toContain("Cannot read properties")
})

test.each([
  () => JSON.parse("ana's secret"),
  () => new Intl.DateTimeFormat("en", { timeZone: "secret" }),
  () => Buffer.alloc("secret"),
])("the message of %s, which quotes its input, is left out", fail => {
  expect(fail).toThrow("secret")
  expect(logOf(fail)).not.toContain("secret")
})
