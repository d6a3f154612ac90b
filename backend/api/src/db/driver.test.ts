import { afterAll, beforeAll, expect, test } from "vitest"
import { createTestDatabase } from "../../test/database"
import { constraintOf, isUnavailable } from "./failure"

let db, drop
beforeAll(async () => {
  ;({ db, drop } = await createTestDatabase())
  await db.query("create table marks (n int constraint once unique)", [])
})
afterAll(() => drop())

test("both databases read and write values alike", async () => {
  const tags = ["c++", 'say "hi", {twice}', "back\\slash", "NULL", "日本語"]
  const instant = "2030-05-06T07:08:09.123456Z"
  const [row] = await db.query(
    `select $1::text[] as tags, $2::timestamptz[] as times, $3::uuid[] as ids,
            $4::bytea as bytes, $5::boolean as flag, $6::int as nothing,
            $7::timestamptz::text as exact, $8::jsonb as json, count(*) as count,
            date '2024-02-29' as day`,
    [tags, [instant], [], Buffer.from([0, 255]), true, null, instant, '{"a":1}']
  )

  expect({ ...row, bytes: [...row.bytes] }).toEqual({
    tags,
    times: [new Date(instant)],
    ids: [],
    bytes: [0, 255],
    flag: true,
    nothing: null,
    exact: "2030-05-06 07:08:09.123456+00",
    json: { a: 1 },
    count: 1,
    day: "2024-02-29",
  })
})

test("a failed transaction leaves nothing, and names its constraint", async () => {
  const error = await db
    .transaction(async tx => {
      await tx.query("insert into marks values ($1)", [1])
      await tx.query("insert into marks values ($1)", [1])
    })
    .catch(error => error)

  expect(constraintOf(error)?.name).toBe("once")
  expect(isUnavailable(error)).toBe(false)
  expect(await db.query("select n from marks", [])).toHaveLength(0)
})

test("a raised constraint comes with its detail", async () => {
  const error = await db
    .query(
      "do $$ begin raise 'no' using constraint = 'daily', detail = '42'; end $$",
      []
    )
    .catch(error => error)

  expect(constraintOf(error)).toEqual({ name: "daily", detail: "42" })
})

test("a listener hears committed notifications only", async () => {
  const heard = []
  await db.listen("news", {
    onPayload: text => heard.push(text),
    onResume() {},
  })

  const failing = db.transaction(async tx => {
    await tx.query("select pg_notify('news', 'lost')", [])
    throw new Error("changed my mind")
  })
  await expect(failing).rejects.toThrow("changed my mind")
  await db.query("select pg_notify('news', 'kept')", [])

  await expect.poll(() => heard).toEqual(["kept"])
})
