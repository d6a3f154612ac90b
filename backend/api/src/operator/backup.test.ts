import fs from "node:fs"
import path from "node:path"
import { gunzipSync, gzipSync } from "node:zlib"
import { expect, onTestFinished, test } from "vitest"
import { readEverything, readPoints, SAMPLE_SQL } from "../../test/sample-data"
import {
  scratchDatabase,
  scratchFolder,
  scratchLocation,
} from "../../test/scratch"
import { migrate, readSchemaVersion } from "../db/migrate"
import { connectDatabase, openMemoryDatabase } from "../db/open"
import { runSql } from "./sql-console"
import { backUp } from "./back-up"
import { writeBackupFile } from "./backup-file"
import { restore } from "./restore"

async function backUpSample(changes = "") {
  const db = await scratchDatabase()
  await runSql(db, SAMPLE_SQL + changes)
  const file = path.join(scratchFolder(), "sample.backup")
  await backUp(db, file)
  return { db, file }
}

async function expectEmpty(db) {
  expect(Object.values(await readEverything(db)).flat()).toEqual([])
}

test("every row survives the trip to the embedded database and back", async () => {
  const { db, file } = await backUpSample(
    "insert into groups (name, kind) select 'Group ' || n, 'school' from generate_series(1, 1200) n"
  )
  const original = await readEverything(db)
  const emptyTables = Object.keys(original).filter(t => !original[t].length)
  expect(emptyTables, "tables missing from the sample").toEqual([])

  const embedded = await openMemoryDatabase()
  onTestFinished(embedded.close)
  await restore(embedded, file)
  expect(await readEverything(embedded)).toEqual(original)

  const target = await scratchDatabase()
  await backUp(embedded, `${file}.2`)
  await restore(target, `${file}.2`)
  expect(await readEverything(target)).toEqual(original)
})

test("triggers and foreign keys hold again after a restore", async () => {
  const { file } = await backUpSample()
  const db = await scratchDatabase()
  await restore(db, file)

  await runSql(db, "delete from notes")
  expect(await readPoints(db)).toEqual({ ana: 0, ben: 0, chen: 0, dara: 0 })
  await expect(runSql(db, "delete from users")).rejects.toThrow("foreign key")
})

test("a database that is not empty is refused, unchanged", async () => {
  const { db, file } = await backUpSample()
  const before = await readEverything(db)

  await expect(restore(db, file)).rejects.toThrow("not empty")
  expect(await readEverything(db)).toEqual(before)
})

test("a damaged file is refused, and changes nothing", async () => {
  const { file } = await backUpSample()
  const db = await scratchDatabase()
  const intact = fs.readFileSync(file)
  const text = gunzipSync(intact).toString()
  const middle = intact.length >> 1

  for (const damaged of [
    Buffer.alloc(0),
    Buffer.from("not a backup"),
    intact.subarray(0, middle),
    Buffer.from(intact).fill(0, middle, middle + 8),
    gzipSync(text.replace("Cork", "York")),
    gzipSync(text.split("\n").toSpliced(2, 1).join("\n")),
    gzipSync(text.split("\n").toSpliced(-2, 1).join("\n")),
  ]) {
    fs.writeFileSync(file, damaged)
    await expect(restore(db, file)).rejects.toThrow("damaged")
  }
  await expect(restore(db, `${file}.missing`)).rejects.toThrow("ENOENT")
  await expectEmpty(db)
})

test("points that do not add up are refused, and the rules stay on", async () => {
  const { file } = await backUpSample(
    "alter table users disable trigger user; update users set points = 99"
  )
  const db = await scratchDatabase()

  await expect(restore(db, file)).rejects.toThrow("sum of their point events")
  await expectEmpty(db)
  await runSql(db, SAMPLE_SQL)
  expect(await readPoints(db)).toMatchObject({ ben: 12 })
})

test.each([
  [9999, "newer release"],
  [1, "needs a new database"],
])("a backup of schema %i is refused: %s", async (version, reason) => {
  const file = path.join(scratchFolder(), "other.backup")
  await writeBackupFile(file, version, [])

  await expect(restore(await scratchDatabase(), file)).rejects.toThrow(reason)
})

test("a backup is for its owner alone, and never replaces a file", async () => {
  const { db, file } = await backUpSample()
  const first = fs.readFileSync(file)

  await expect(backUp(db, file)).rejects.toThrow("exists already")
  expect(fs.readFileSync(file)).toEqual(first)
  expect(fs.statSync(file).mode & 0o777).toBe(0o600)
  expect(fs.readdirSync(path.dirname(file))).toEqual(["sample.backup"])
})

test("a backup of an older schema is upgraded as it loads", async () => {
  const older = await connectDatabase(await scratchLocation())
  const newer = await connectDatabase(await scratchLocation())
  onTestFinished(() => older.close().then(newer.close))
  const file = path.join(scratchFolder(), "older.backup")
  await older.longTransaction(tx => migrate(tx, 1))
  await older.query(
    "insert into groups (name, kind) values ('Old', 'school')",
    []
  )

  await backUp(older, file)
  await restore(newer, file)

  expect(await newer.query("select name from groups", [])).toEqual([
    { name: "Old" },
  ])
  expect(await readSchemaVersion(older)).toBe(1)
  expect(await readSchemaVersion(newer)).toBe(
    await readSchemaVersion(await scratchDatabase())
  )
})
