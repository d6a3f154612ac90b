import { expect, onTestFinished, test } from "vitest"
import { scratchDatabase, scratchLocation } from "../../test/scratch"
import { migrate, readSchemaVersion } from "../db/migrate"
import { connectDatabase } from "../db/open"
import { runSql } from "./sql-console"

const ADD_GROUP = "insert into groups (name, kind) values ('Harbor', 'company')"

test("results are printed as tables, with control characters disarmed", async () => {
  const db = await scratchDatabase()
  expect(await runSql(db, ADD_GROUP)).toBe("INSERT 1")

  const output = await runSql(
    db,
    `select name, invite_code as code, date '2024-02-29' as day from groups;
     select E'two\\nlines\\x1b[2J' as text, array['a', 'b'] as tags`
  )
  expect(output.split("\n")).toEqual([
    "name   | code | day",
    "-------+------+-----------",
    "Harbor |      | 2024-02-29",
    "(1 row)",
    "",
    "text              | tags",
    "------------------+------",
    "two\\nlines\\x1b[2J | {a,b}",
    "(1 row)",
  ])
})

test("a script with an error does nothing", async () => {
  const db = await scratchDatabase()

  await expect(runSql(db, `${ADD_GROUP}; select 1 / 0`)).rejects.toThrow(
    "division by zero"
  )
  expect(await db.query("select from groups", [])).toHaveLength(0)
})

test("a script's rollback spares the server's writes around it", async () => {
  const db = await scratchDatabase()

  await Promise.all([
    db.query(ADD_GROUP, []),
    runSql(db, `begin; ${ADD_GROUP}; rollback`),
    db.query(ADD_GROUP, []),
  ])
  expect(await db.query("select from groups", [])).toHaveLength(2)
})

test("a script's settings end with it, even when it fails", async () => {
  const db = await scratchDatabase()
  const unsettle = "set search_path = nowhere; set timezone = 'Asia/Tokyo'"

  await runSql(db, unsettle)
  await expect(
    runSql(db, `${unsettle}; commit; select 1 / 0`)
  ).rejects.toThrow()
  expect(
    await db.query(
      "select count(*), current_setting('timezone') as zone from groups",
      []
    )
  ).toEqual([{ count: 0, zone: "UTC" }])
})

test.each([
  "copy groups from stdin",
  "select 1;\n-- a dump\nCOPY public.groups (name, kind)\nFROM STDIN;",
  "copy (select name from groups) to stdout csv",
])("%j is refused, and the database goes on answering", async script => {
  const db = await scratchDatabase()
  await expect(runSql(db, script)).rejects.toThrow("cannot COPY")
  expect(await runSql(db, "select 'a copy from stdin' as text")).toContain(
    "(1 row)"
  )
})

test("the console sets up a new database, and never upgrades one", async () => {
  const older = await connectDatabase(await scratchLocation())
  onTestFinished(older.close)
  await older.longTransaction(tx => migrate(tx, 14))
  expect(await runSql(older, ADD_GROUP)).toBe("INSERT 1")
  expect(await readSchemaVersion(older)).toBe(14)

  const empty = await connectDatabase(await scratchLocation())
  onTestFinished(empty.close)
  expect(await runSql(empty, ADD_GROUP)).toBe("INSERT 1")
})

test("a script of many notes does not hold a lock for each, which would fill the lock table", async () => {
  const output = await runSql(
    await scratchDatabase(),
    `insert into users (email, name) select n || '@harbor.example', 'Sam' from generate_series(1, 600) n;
     insert into notes (sender_id, invitee_email, invitee_name, text, met_on)
     select id, 'friend' || email, 'Ruth', 'Thank you for taking the time.', '2024-03-01' from users;
     select count(*) < 600 as few from pg_locks
     where locktype = 'advisory' and database = (select oid from pg_database where datname = current_database())`
  )
  expect(output).toContain("few\n---\nt")
})

test("a script's change of user ends with it", async () => {
  const db = await scratchDatabase()
  // Only the embedded database's superuser may do this at all.
  await Promise.allSettled([runSql(db, "set session authorization pg_monitor")])
  expect(await db.query("select from groups", [])).toEqual([])
})
